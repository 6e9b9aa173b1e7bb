import { useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { BottomSheet, Button, EmptyState } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { resetPracticeData } from '../services/resetPracticeData';

const CONTENT_BY_STATUS = {
  unconfirmed: {
    icon: 'trash-outline',
    tone: 'error',
    title: 'Reset your progress?',
    message:
      'This erases your solved problems, streak, card history, received hints and chats, and ' +
      'can’t be undone. You keep your hint balance and settings.',
    confirmLabel: 'Erase progress',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'The reset didn’t finish',
    message: 'Some of your progress is still saved.',
    confirmLabel: 'Try again',
  },
  succeeded: {
    icon: 'checkmark',
    tone: 'success',
    title: 'Progress reset',
    message: 'Day 1 is ready when you are.',
  },
};

/** Asks for confirmation, runs `resetPracticeData`, and shows its result. */
export function ResetSheet({ isVisible, onClose }) {
  return (
    <BottomSheet label="Reset progress" isVisible={isVisible} onClose={onClose}>
      <ResetPrompt onClose={onClose} />
    </BottomSheet>
  );
}

function ResetPrompt({ onClose }) {
  const [status, setStatus] = useState('unconfirmed');
  const [isPending, setIsPending] = useState(false);
  const { confirmLabel, ...content } = CONTENT_BY_STATUS[status];

  async function confirmReset() {
    setIsPending(true);
    const nextStatus = (await resetPracticeData()) ? 'succeeded' : 'failed';
    setIsPending(false);
    setStatus(nextStatus);
    AccessibilityInfo.announceForAccessibility(CONTENT_BY_STATUS[nextStatus].title);
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...content} />
      {status === 'succeeded' ? (
        <Button label="Done" onPress={onClose} />
      ) : (
        <>
          <Button
            label={confirmLabel}
            variant="danger"
            disabled={isPending}
            onPress={confirmReset}
          />
          <Button label="Cancel" variant="secondary" disabled={isPending} onPress={onClose} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
