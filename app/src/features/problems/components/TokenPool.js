import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PoolToken } from './PoolToken';
import { useAttemptStore } from '../context/AttemptContext';
import { getFeedback } from '../utils/feedback';
import { getPoolMaxHeight, TOKEN_GAP } from '../utils/poolLayout';

const MAX_HEIGHT_FRACTION = 0.3;

// The feedback panel takes its space from the pool, so that the code stays on screen.
const MAX_HEIGHT_FRACTION_WITH_FEEDBACK = 0.22;

export function TokenPool() {
  const { height } = useWindowDimensions();
  const pool = useAttemptStore((state) => state.attempt.pool);
  const hasFeedback = useAttemptStore((state) => getFeedback(state.attempt) !== null);
  const heightFraction = hasFeedback ? MAX_HEIGHT_FRACTION_WITH_FEEDBACK : MAX_HEIGHT_FRACTION;

  return (
    <ScrollView
      role="group"
      aria-label="Tokens"
      alwaysBounceVertical={false}
      style={{ maxHeight: getPoolMaxHeight(height * heightFraction) }}
      contentContainerStyle={styles.tokens}
    >
      {pool.map((token, poolIndex) => (
        <PoolToken key={poolIndex} token={token} poolIndex={poolIndex} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tokens: { flexDirection: 'row', flexWrap: 'wrap', gap: TOKEN_GAP },
});
