import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { AppText, Icon, Touchable, useKeepInView } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { useAttemptActions, useAttemptStore } from '../context/AttemptContext';
import { useBlankAnimation } from '../hooks/useBlankAnimation';
import { describeBlank } from '../utils/describeBlank';

const NUMBER_COLORS = {
  empty: { background: 'blankNumberContainer', foreground: 'codeText' },
  filled: { background: 'blankNumberContainer', foreground: 'codeText' },
  target: { background: 'blankSelected', foreground: 'onPrimary' },
  correct: { background: 'blankCorrect', foreground: 'onPrimary' },
  wrong: { background: 'blankWrong', foreground: 'onPrimary' },
  missing: { background: 'blankWrong', foreground: 'onPrimary' },
};

const MARK_ICONS = {
  correct: { name: 'checkmark-circle', color: 'blankCorrect' },
  wrong: { name: 'close-circle', color: 'blankWrong' },
  missing: { name: 'alert-circle', color: 'blankWrong' },
};

/** The blank `blankId` in the code. It subscribes to its own state, so no other blank re-renders. */
export function Blank({ blankId }) {
  const { colors } = usePalette();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { selectBlank } = useAttemptActions();
  const checkCount = useAttemptStore((state) => state.checkCount);
  const { number, token, mark, appearance, isFocused, isInitialTarget, isReadOnly, label } =
    useAttemptStore(useShallow((state) => describeBlank(state.attempt, blankId)));
  const viewRef = useKeepInView(isFocused || isInitialTarget, {
    promptLabel: appearance === 'target' ? `Go to blank ${number}` : null,
    // Scrolling to the initial target would hide the statement before the learner has read it.
    isAutoRevealed: isFocused,
  });
  const animatedStyle = useBlankAnimation({ token, mark, checkCount });
  const numberColors = NUMBER_COLORS[appearance];

  return (
    <Touchable
      ref={viewRef}
      aria-label={label}
      disabled={isReadOnly}
      hitSlop={2}
      onPress={() => selectBlank(blankId)}
      style={styles.touchTarget}
    >
      <Animated.View style={[styles.blank, styles[appearance], animatedStyle]}>
        <View style={[styles.number, { backgroundColor: colors[numberColors.background] }]}>
          <AppText variant="tag" color={numberColors.foreground}>
            {number}
          </AppText>
        </View>
        <AppText
          variant={isNarrowScreen ? 'codeSmall' : 'code'}
          color="codeText"
          style={styles.token}
        >
          {token}
        </AppText>
        {mark && (
          <View style={styles.markBadge}>
            <Icon size={16} {...MARK_ICONS[mark]} />
          </View>
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flexShrink: 1, paddingHorizontal: 2, paddingVertical: SPACING.xs },
  blank: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minWidth: 84,
    minHeight: 32,
    paddingLeft: 5,
    paddingRight: 7,
    paddingVertical: 2,
    borderRadius: 10,
    borderWidth: 1.5,
    // Android keeps the dash pattern when borderStyle is removed.
    borderStyle: 'solid',
  },
  empty: { borderStyle: 'dashed', borderColor: colors.blankEmpty },
  missing: { borderStyle: 'dashed', borderColor: colors.blankWrong },
  target: { borderColor: colors.blankSelected, backgroundColor: colors.blankSelectedContainer },
  filled: { borderColor: colors.blankFilled, backgroundColor: colors.blankFilledContainer },
  correct: { borderColor: colors.blankCorrect, backgroundColor: colors.blankCorrectContainer },
  wrong: { borderColor: colors.blankWrong, backgroundColor: colors.blankWrongContainer },
  number: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  token: { flexShrink: 1, minWidth: 0 },
  markBadge: {
    position: 'absolute',
    top: -7,
    right: -7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.codeBackground,
  },
}));
