import { memo } from 'react';
import { View } from 'react-native';

import { AppText, RaisedPressable } from '../../../shared/components';
import { playTapHaptic } from '../../../shared/services/haptics';
import { createThemedStyles, RADIUS } from '../../../shared/styles';
import { useAttemptActions, useAttemptStore } from '../context/AttemptContext';
import { isTokenUsed } from '../utils/attempt';
import { TOKEN_HEIGHT, TOKEN_PADDING } from '../utils/poolLayout';

/** The `token` at `poolIndex`. Once used, it leaves a placeholder of the same size. */
export const PoolToken = memo(function PoolToken({ token, poolIndex }) {
  const styles = useStyles();
  const { fillBlank } = useAttemptActions();
  const isUsed = useAttemptStore((state) => isTokenUsed(state.attempt, poolIndex));

  function handlePress() {
    playTapHaptic();
    fillBlank(poolIndex);
  }

  if (isUsed) {
    return (
      <View aria-hidden style={[styles.token, styles.face, styles.placeholder]}>
        <AppText variant="code" style={styles.hiddenText}>
          {token}
        </AppText>
      </View>
    );
  }

  return (
    <RaisedPressable
      aria-label={token}
      onPress={handlePress}
      faceColor="tokenSurface"
      edgeColor="tokenBorder"
      borderRadius={RADIUS.token}
      style={styles.token}
      faceStyle={styles.face}
    >
      <AppText variant="code" align="center">
        {token}
      </AppText>
    </RaisedPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  token: { minWidth: TOKEN_HEIGHT, maxWidth: '100%', minHeight: TOKEN_HEIGHT },
  face: { paddingHorizontal: TOKEN_PADDING },
  placeholder: {
    borderRadius: RADIUS.token,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.background,
    // Matches the edge of RaisedPressable, for tokens whose text is taller than the minimum.
    paddingBottom: 3,
  },
  hiddenText: { opacity: 0 },
}));
