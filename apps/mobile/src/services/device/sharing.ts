import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    // As bytes, because a native string conversion may drop a leading byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType });
  },
  async shareViewAsImage(viewRef) {
    const uri = await captureRef(viewRef, { format: 'png' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
