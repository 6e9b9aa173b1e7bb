import Slider from '@react-native-community/slider';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Dock, IconButton } from '../../../shared/components';
import { useTheme } from '../../../shared/context/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/styles';

// Below this window height the controls share one row, which leaves more room for the panels.
const MIN_REGULAR_HEIGHT = 720;
const REGULAR_PLAY_BUTTON_SIZE = 56;

/** The slider and the previous, play and next buttons. `onSeek` receives a step index. */
export function PlaybackControls({ stepIndex, stepCount, isPlaying, onSeek, onTogglePlayback }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const stepNumber = stepIndex + 1;
  const position = `Step ${stepNumber} of ${stepCount}`;

  return (
    <Dock>
      <View style={isCompact ? styles.compactControls : styles.regularControls}>
        <View style={[styles.sliderRow, isCompact && styles.compactSliderRow]}>
          <Slider
            aria-label="Step"
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={stepNumber}
            aria-valuetext={position}
            minimumValue={1}
            maximumValue={stepCount}
            step={1}
            value={stepNumber}
            tapToSeek
            onSlidingStart={() => onSeek(stepIndex)}
            onValueChange={(value) => onSeek(Math.round(value) - 1)}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.primaryBorder}
            style={styles.slider}
          />
          <AppText
            variant="caption"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={isCompact ? styles.compactPosition : styles.position}
          >
            {isCompact ? `${stepNumber}/${stepCount}` : position}
          </AppText>
        </View>
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>
          <IconButton
            label="Previous step"
            icon="play-skip-back"
            tone="neutral"
            disabled={stepNumber === 1}
            onPress={() => onSeek(stepIndex - 1)}
          />
          <IconButton
            {...getPlayButton(isPlaying, stepNumber === stepCount)}
            tone="primary"
            size={isCompact ? MIN_TOUCH_SIZE : REGULAR_PLAY_BUTTON_SIZE}
            onPress={onTogglePlayback}
          />
          <IconButton
            label="Next step"
            icon="play-skip-forward"
            tone="neutral"
            disabled={stepNumber === stepCount}
            onPress={() => onSeek(stepIndex + 1)}
          />
        </View>
      </View>
    </Dock>
  );
}

function getPlayButton(isPlaying, isLastStep) {
  if (isPlaying) return { label: 'Pause', icon: 'pause' };
  return isLastStep ? { label: 'Replay', icon: 'refresh' } : { label: 'Play', icon: 'play' };
}

const styles = StyleSheet.create({
  regularControls: { marginTop: -SPACING.sm },
  compactControls: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -SPACING.xs },
  sliderRow: { flexDirection: 'row', alignItems: 'center' },
  compactSliderRow: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  // Wide enough for three-digit numbers, so that the slider keeps its length while it is dragged.
  position: { minWidth: 108 },
  compactPosition: { minWidth: 54 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  compactButtons: { gap: SPACING.xs },
});
