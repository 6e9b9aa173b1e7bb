import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../shared/components';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/styles';

const REGULAR_PLAY_BUTTON_SIZE = 56;

/** The previous, play and next buttons, which call the `actions` of `usePlayback`. */
export const PlaybackButtons = memo(function PlaybackButtons({
  actions,
  isPlaying,
  isFirstStep,
  isLastStep,
  isCompact,
}) {
  return (
    <View style={[styles.buttons, isCompact && styles.compactButtons]}>
      <IconButton
        label="Previous step"
        icon="play-skip-back"
        tone="neutral"
        disabled={isFirstStep}
        onPress={() => actions.moveBySteps(-1)}
      />
      <IconButton
        {...getPlayButton({ isPlaying, isLastStep })}
        tone="primary"
        size={isCompact ? MIN_TOUCH_SIZE : REGULAR_PLAY_BUTTON_SIZE}
        onPress={actions.togglePlayback}
      />
      <IconButton
        label="Next step"
        icon="play-skip-forward"
        tone="neutral"
        disabled={isLastStep}
        onPress={() => actions.moveBySteps(1)}
      />
    </View>
  );
});

function getPlayButton({ isPlaying, isLastStep }) {
  if (isPlaying) return { label: 'Pause', icon: 'pause' };
  return isLastStep ? { label: 'Replay', icon: 'refresh' } : { label: 'Play', icon: 'play' };
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  compactButtons: { gap: SPACING.xs },
});
