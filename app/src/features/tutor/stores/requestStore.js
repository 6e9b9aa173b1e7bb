import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { showToast } from '../../../shared/services/toast';
import { chargeHint, getAvailableHintCount, releaseHint, reserveHint } from '../../wallet';
import { fetchReply } from '../services/proxyClient';
import { describeFailure } from '../utils/describeFailure';

const REQUEST_TIMEOUT_MS = 20_000;

/** Maps a context key to its request in flight, `{ path, abortController }`. */
export const useRequestStore = create(() => ({}));

function getRequest(contextKey) {
  return useRequestStore.getState()[contextKey];
}

/** Returns true if there is a `proxyUrl`, a hint to spend, and no request for `contextKey`. */
export function canStartRequest({ proxyUrl, contextKey }) {
  return Boolean(proxyUrl) && getAvailableHintCount() > 0 && !getRequest(contextKey);
}

/**
 * Reserves a hint and posts `body` to `path`. The hint is charged only after `saveReply(text)`
 * resolves to true. A failure calls `onFailure` and shows a toast; a cancellation does neither.
 */
export async function runRequest({ proxyUrl, contextKey, path, body, saveReply, onFailure }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const request = { path, abortController };
  const isCancelled = () => getRequest(contextKey) !== request;
  useRequestStore.setState({ [contextKey]: request });
  reserveHint();

  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const { text, errorCode } = await fetchReply({ proxyUrl, path, body, signal });
  clearTimeout(timer);
  if (isCancelled()) return;

  if (errorCode) {
    const { message, icon } = describeFailure(signal.aborted ? 'timeout' : errorCode);
    endRequest(contextKey);
    showToast(message, icon);
    onFailure?.();
    return;
  }

  const isSaved = await saveReply(text);
  if (isCancelled()) return;

  endRequest(contextKey);
  AccessibilityInfo.announceForAccessibility('The tutor replied.');
  if (isSaved) await chargeHint();
}

/** Aborts every request in flight and releases its hint. */
export function cancelRequests() {
  for (const [contextKey, { abortController }] of Object.entries(useRequestStore.getState())) {
    endRequest(contextKey);
    abortController.abort();
  }
}

function endRequest(contextKey) {
  const { [contextKey]: endedRequest, ...otherRequests } = useRequestStore.getState();
  useRequestStore.setState(otherRequests, true);
  releaseHint();
}
