import { OfflineButton } from './OfflineButton';
import { Button } from '../../../shared/components';
import { useIsOffline } from '../hooks/useIsOffline';
import { getContextKey } from '../utils/conversation';

/** The button that opens the chat of the card or problem `contextId`. */
export function AskAiButton({ contextType, contextId, label, onPress, style }) {
  const isOffline = useIsOffline();

  if (isOffline) {
    const contextKey = getContextKey({ contextType, contextId });
    return <OfflineButton contextKey={contextKey} onPress={onPress} style={style} />;
  }

  return (
    <Button
      label={label}
      icon="chatbubble-ellipses-outline"
      variant="secondary"
      onPress={onPress}
      style={style}
    />
  );
}
