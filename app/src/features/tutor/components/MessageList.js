import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionBubble } from './QuestionBubble';
import { TutorBubble } from './TutorBubble';
import { Markdown } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { GUTTER, SPACING } from '../../../shared/styles';
import { loadPreviousPage } from '../stores/conversationStore';

// New messages scroll into view while the end is within half a viewport. An animated scroll stops
// short of the end when a reply arrives during it.
const SCROLL_ANCHORING = { autoscrollToBottomThreshold: 0.5, animateAutoScrollToBottom: false };

// Half of the default, because FlashList mounts every message in this range in one task.
const DRAW_DISTANCE = 125;

/** The loaded `messages` of `contextKey`. It opens at the last, and loads earlier ones on scroll. */
export function MessageList({ ref, contextKey, messages, canRetry, onRetry }) {
  const [initialScrollIndex] = useState(messages.length - 1);

  function loadEarlierMessages() {
    loadPreviousPage(contextKey).catch(() =>
      showToast('Couldn’t open earlier messages. Scroll up again to retry.'),
    );
  }

  function renderMessage({ item: message }) {
    return (
      <View style={styles.row}>
        {message.role === 'user' ? (
          <QuestionBubble message={message} canRetry={canRetry} onRetry={onRetry} />
        ) : (
          <TutorBubble>
            <Markdown text={message.text} />
          </TutorBubble>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      initialScrollIndex={initialScrollIndex}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadEarlierMessages}
      onStartReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
