import { create } from 'zustand';

import { onSignOut } from '@/shared/session';

const useDraftStore = create<Record<string, string>>(() => ({}));

onSignOut(() => useDraftStore.setState({}, true));

/** Like `useState`, but the text outlives the screen, so leaving a conversation does not lose it. */
export function useDraft(draftKey: string): [string, (text: string) => void] {
  const text = useDraftStore((drafts) => drafts[draftKey] ?? '');
  return [text, (newText) => useDraftStore.setState({ [draftKey]: newText })];
}
