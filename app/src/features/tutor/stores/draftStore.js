import { create } from 'zustand';

/** Maps a context key to its unsent question, so that leaving a chat does not discard it. */
const useDraftStore = create(() => ({}));

export function useDraft(contextKey) {
  return useDraftStore((drafts) => drafts[contextKey] ?? '');
}

export function setDraft(contextKey, draft) {
  useDraftStore.setState({ [contextKey]: draft });
}

export function resetDrafts() {
  useDraftStore.setState({}, true);
}

export function hasDrafts() {
  return Object.values(useDraftStore.getState()).some((draft) => draft !== '');
}
