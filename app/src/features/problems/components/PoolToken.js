import { memo } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText, RaisedPressable } from '../../../shared/components';
import { playTapHaptic } from '../../../shared/services/haptics';
import { RADIUS } from '../../../shared/styles';
import { useAttemptActions, useAttemptStore } from '../context/AttemptContext';
import { isTokenUsed } from '../utils/attempt';
import { describeFill } from '../utils/describeBlank';
import { TOKEN_HEIGHT, TOKEN_PADDING } from '../utils/poolLayout';

const TOKEN_COLORS = { faceColor: 'tokenSurface', edgeColor: 'tokenBorder' };
const PLACEHOLDER_COLORS = { faceColor: 'background', borderColor: 'border', edgeColor: 'surface' };

/**
 * The `token` at `poolIndex`. Once used, it looks like an empty placeholder, but stays mounted so
 * that a screen reader keeps its focus.
 */
export const PoolToken = memo(function PoolToken({ token, poolIndex }) {
  const { fillBlank } = useAttemptActions();
  const isUsed = useAttemptStore((state) => isTokenUsed(state.attempt, poolIndex));

  function handlePress() {
    playTapHaptic();
    const attempt = fillBlank(poolIndex);
    AccessibilityInfo.announceForAccessibility(describeFill(attempt, poolIndex));
  }

  return (
    <RaisedPressable
      aria-label={isUsed ? `${token}, used` : token}
      disabled={isUsed}
      onPress={handlePress}
      borderRadius={RADIUS.token}
      style={styles.token}
      faceStyle={[styles.face, isUsed && styles.placeholderFace]}
      {...(isUsed ? PLACEHOLDER_COLORS : TOKEN_COLORS)}
    >
      <AppText variant="code" align="center" style={isUsed && styles.hiddenText}>
        {token}
      </AppText>
    </RaisedPressable>
  );
});

const styles = StyleSheet.create({
  token: { minWidth: TOKEN_HEIGHT, maxWidth: '100%', minHeight: TOKEN_HEIGHT },
  // Android keeps the dash pattern when borderStyle is removed.
  face: { paddingHorizontal: TOKEN_PADDING, borderStyle: 'solid' },
  placeholderFace: { borderStyle: 'dashed' },
  hiddenText: { opacity: 0 },
});
