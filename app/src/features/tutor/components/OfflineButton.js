import { Button } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { useConversation } from '../hooks/useConversation';

/**
 * Replaces a tutor button while offline. It is enabled only when there is something to reread:
 * `receivedHintCount` hints, or messages in the chat of `contextKey`.
 */
export function OfflineButton({ contextKey, receivedHintCount = 0, onPress, style }) {
  const { messages } = useConversation(contextKey);
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Button
      label="Needs connection"
      icon={isNarrowScreen ? undefined : 'cloud-offline-outline'}
      variant="secondary"
      disabled={receivedHintCount === 0 && messages.length === 0}
      onPress={onPress}
      style={style}
    />
  );
}
