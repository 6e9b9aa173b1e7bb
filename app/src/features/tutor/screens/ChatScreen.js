import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../../../shared/components';
import { BalanceBadge } from '../../wallet';
import { ChatThread } from '../components/ChatThread';

/** A `ChatThread` under a header with `title`, kept above the keyboard. */
export function ChatScreen({ title, ...conversationProps }) {
  const { bottom } = useSafeAreaInsets();

  // The offset lets the keyboard cover the dock's bottom inset.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.root}>
      <Screen>
        <ScreenHeader eyebrow="Ask AI" title={title}>
          <BalanceBadge />
        </ScreenHeader>
        <ChatThread {...conversationProps} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
