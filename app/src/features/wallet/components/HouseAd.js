import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdOverlay } from './AdOverlay';
import { CloseConfirmationDock, CountdownDock, RewardDock } from './HouseAdDocks';
import { Promotion } from './Promotion';
import { IconButton, ProgressBar, Tag } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { useCountdown } from '../hooks/useCountdown';

const AD_DURATION_SECONDS = 15;

/** One play of the promotion at `adIndex`. Calls `onEvent` with "rewardEarned" and "closed". */
export function HouseAd({ adIndex, onEvent }) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const remainingSeconds = useCountdown({
    durationSeconds: AD_DURATION_SECONDS,
    isPaused: isConfirmingClose,
  });
  const isComplete = remainingSeconds === 0;

  useEffect(() => {
    if (isComplete) onEvent('rewardEarned');
  }, [isComplete, onEvent]);

  function closeAd() {
    onEvent('closed');
  }

  function requestClose() {
    if (isComplete) closeAd();
    else setIsConfirmingClose(true);
  }

  function renderDock() {
    if (isComplete) return <RewardDock onClose={closeAd} />;
    if (!isConfirmingClose) return <CountdownDock remainingSeconds={remainingSeconds} />;
    return <CloseConfirmationDock onResume={() => setIsConfirmingClose(false)} onClose={closeAd} />;
  }

  return (
    <AdOverlay onRequestClose={requestClose}>
      <View style={styles.header}>
        <Tag label="Ad" tone="warning" />
        <ProgressBar
          label="Ad progress"
          value={AD_DURATION_SECONDS - remainingSeconds}
          max={AD_DURATION_SECONDS}
          style={styles.progressBar}
        />
        <IconButton label="Close ad" icon="close" onPress={requestClose} />
      </View>
      <Promotion adIndex={adIndex} elapsedSeconds={AD_DURATION_SECONDS - remainingSeconds} />
      {renderDock()}
    </AdOverlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
  },
  progressBar: { flex: 1 },
});
