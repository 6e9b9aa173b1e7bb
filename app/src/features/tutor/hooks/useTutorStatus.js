import { useIsOffline } from './useIsOffline';
import { useServices } from '../../../shared/context/ServicesContext';
import { useAvailableHintCount } from '../../wallet';
import { useRequestStore } from '../stores/requestStore';

/**
 * Returns "ready" when a request for `contextKey` can start, and otherwise the reason: "busy",
 * "offline", "unavailable" or "outOfHints".
 */
export function useTutorStatus(contextKey) {
  const { proxyUrl } = useServices();
  const isBusy = useRequestStore((requests) => contextKey in requests);
  const isOffline = useIsOffline();
  const hintCount = useAvailableHintCount();

  if (isBusy) return 'busy';
  if (isOffline) return 'offline';
  if (!proxyUrl) return 'unavailable';
  return hintCount === 0 ? 'outOfHints' : 'ready';
}
