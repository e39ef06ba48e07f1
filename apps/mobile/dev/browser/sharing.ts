import type { Sharing } from '@/services';

export const sharing: Sharing = {
  shareText: async (text) => console.info(`shared text: ${text}`),
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  shareViewAsImage: async () => console.info('shared view as image'),
};
