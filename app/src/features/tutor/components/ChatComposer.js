import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText, Dock, IconButton } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { createThemedStyles, RADIUS, SPACING, TYPOGRAPHY } from '../../../shared/styles';
import { AdOffer, useRewardedAd } from '../../wallet';
import { setDraft, useDraft } from '../stores/draftStore';
import { getQuestionLength, isValidQuestion, MAX_QUESTION_LENGTH } from '../utils/question';

const STATUS_CAPTIONS = {
  ready: { text: 'Each question uses 1 hint', color: 'textMuted' },
  busy: { text: 'Waiting for the tutor', color: 'textMuted' },
  offline: { text: 'Needs connection', color: 'warning' },
  unavailable: { text: 'The tutor is unavailable', color: 'warning' },
  outOfHints: { text: 'You’re out of hints', color: 'warning' },
};

const TOO_LONG_CAPTION = { text: 'Shorten your question', color: 'error' };

/** The input for the draft of `contextKey`. Text over the limit is kept, but cannot be sent. */
export function ChatComposer({ contextKey, tutorStatus, onSend }) {
  const { colors, colorScheme } = usePalette();
  const styles = useStyles();
  const draft = useDraft(contextKey);
  const [isFocused, setIsFocused] = useState(false);
  const { watchAd, hasAdFailed } = useRewardedAd();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrowScreen = useIsNarrowScreen();
  // A small phone has no room for the ad offer, the input and the keyboard together.
  const isAdOffered = tutorStatus === 'outOfHints' && !(isKeyboardVisible && isNarrowScreen);
  const questionLength = getQuestionLength(draft);
  const isTooLong = questionLength > MAX_QUESTION_LENGTH;
  const caption = isTooLong ? TOO_LONG_CAPTION : STATUS_CAPTIONS[tutorStatus];

  function sendDraft() {
    onSend(draft);
    setDraft(contextKey, '');
  }

  return (
    <Dock>
      {isAdOffered && <AdOffer hasAdFailed={hasAdFailed} onWatchAd={watchAd} />}
      <View>
        <View style={styles.inputRow}>
          <TextInput
            multiline
            aria-label="Your question"
            placeholder="Ask a question"
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={colorScheme}
            value={draft}
            onChangeText={(text) => setDraft(contextKey, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              isFocused && styles.focusedInput,
              isTooLong && styles.invalidInput,
            ]}
          />
          <IconButton
            label="Send"
            icon={tutorStatus === 'offline' ? 'cloud-offline-outline' : 'arrow-up'}
            tone="primary"
            size={48}
            disabled={tutorStatus !== 'ready' || !isValidQuestion(draft)}
            onPress={sendDraft}
          />
        </View>
        <View style={styles.captionRow}>
          <AppText variant="caption" color={caption.color} style={styles.caption}>
            {caption.text}
          </AppText>
          <AppText variant="caption" color={isTooLong ? 'error' : 'textMuted'}>
            {questionLength}/{MAX_QUESTION_LENGTH}
          </AppText>
        </View>
      </View>
    </Dock>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: 48,
    maxHeight: 114,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    color: colors.heading,
  },
  focusedInput: { borderColor: colors.primaryBorder },
  invalidInput: { borderColor: colors.error },
  captionRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  caption: { flex: 1 },
}));
