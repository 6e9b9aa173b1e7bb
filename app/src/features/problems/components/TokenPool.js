import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PoolToken } from './PoolToken';
import { CODE_CHARACTER_WIDTH, getContentWidth, GUTTER } from '../../../shared/styles';
import { useAttemptStore } from '../context/AttemptContext';
import { getFeedback } from '../utils/feedback';
import { getPoolMaxHeight, packTokens, TOKEN_GAP } from '../utils/poolLayout';

const MAX_HEIGHT_FRACTION = 0.3;

// The feedback panel takes its space from the pool, so that the code stays on screen.
const MAX_HEIGHT_FRACTION_WITH_FEEDBACK = 0.22;

export function TokenPool() {
  const { width, height, fontScale } = useWindowDimensions();
  const pool = useAttemptStore((state) => state.attempt.pool);
  const hasFeedback = useAttemptStore((state) => getFeedback(state.attempt) !== null);
  const heightFraction = hasFeedback ? MAX_HEIGHT_FRACTION_WITH_FEEDBACK : MAX_HEIGHT_FRACTION;
  const poolIndexes = packTokens(pool, {
    rowWidth: getContentWidth(width) - 2 * GUTTER,
    characterWidth: CODE_CHARACTER_WIDTH * fontScale,
  });

  return (
    <ScrollView
      role="group"
      aria-label="Tokens"
      alwaysBounceVertical={false}
      style={{ maxHeight: getPoolMaxHeight(height * heightFraction) }}
      contentContainerStyle={styles.tokens}
    >
      {poolIndexes.map((poolIndex) => (
        <PoolToken key={poolIndex} token={pool[poolIndex]} poolIndex={poolIndex} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tokens: { flexDirection: 'row', flexWrap: 'wrap', gap: TOKEN_GAP },
});
