import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlaybackButtons } from './PlaybackButtons';
import { AppText, Dock } from '../../../shared/components';
import { usePalette } from '../../../shared/context/PaletteContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/styles';

// Below this window height the controls share one row, which leaves more room for the panels.
const MIN_REGULAR_HEIGHT = 720;

/** The slider and the buttons, which call the `actions` of `usePlayback`. */
export const PlaybackControls = memo(function PlaybackControls({
  stepIndex,
  stepCount,
  isPlaying,
  actions,
}) {
  const { colors } = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const stepNumber = stepIndex + 1;
  const position = `Step ${stepNumber} of ${stepCount}`;

  return (
    <Dock>
      <View style={isCompact ? styles.compactControls : styles.regularControls}>
        <View style={[styles.sliderRow, isCompact && styles.compactSliderRow]}>
          <Slider
            // The native slider does not map aria-* props.
            accessibilityLabel="Step"
            accessibilityValue={{ text: position }}
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={stepNumber}
            aria-valuetext={position}
            minimumValue={1}
            maximumValue={stepCount}
            step={1}
            value={stepNumber}
            tapToSeek
            onSlidingStart={() => actions.seekToStep(stepIndex)}
            onValueChange={(value) => actions.seekToStep(Math.round(value) - 1)}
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
        <PlaybackButtons
          actions={actions}
          isPlaying={isPlaying}
          isFirstStep={stepNumber === 1}
          isLastStep={stepNumber === stepCount}
          isCompact={isCompact}
        />
      </View>
    </Dock>
  );
});

const styles = StyleSheet.create({
  regularControls: { marginTop: -SPACING.sm },
  compactControls: { flexDirection: 'row', gap: SPACING.sm, marginVertical: -SPACING.xs },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  compactSliderRow: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  // Wide enough for three-digit numbers, so that the slider keeps its length while it is dragged.
  position: { minWidth: 108 },
  compactPosition: { minWidth: 54 },
});
