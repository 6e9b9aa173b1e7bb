import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AskAiButton } from './AskAiButton';
import { HintLevelButtons } from './HintLevelButtons';
import { HintPanel } from './HintPanel';
import { Button } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { AdOffer, BalanceHeader } from '../../wallet';
import { useHintSheet } from '../hooks/useHintSheet';
import { getLevelDetails } from '../utils/hintLevels';

/** The hint sheet of `problem`: the four levels, the selected one's text, and the next actions. */
export function HintSheetContent({
  problem,
  getFilled,
  hasAdFailed,
  onHintView,
  onWatchAd,
  onAskQuestion,
}) {
  const sheet = useHintSheet({ problem, getFilled, onHintView });
  const { nextLevel, selectedLevel, tutorStatus, isInCooldown, selectLevel } = sheet;
  const scrollViewRef = useRef(null);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [selectedLevel]);

  function renderMainAction() {
    if (tutorStatus === 'outOfHints' && !isInCooldown) {
      return <AdOffer hasAdFailed={hasAdFailed} onWatchAd={onWatchAd} />;
    }
    // Offline, the button below already reads "Needs connection".
    if (nextLevel === null || tutorStatus === 'offline') return null;

    return (
      <Button
        label={`Get ${getLevelDetails(nextLevel).name.toLowerCase()} · 1 hint`}
        disabled={tutorStatus !== 'ready' || isInCooldown}
        onPress={() => selectLevel(nextLevel)}
      />
    );
  }

  return (
    <View style={styles.sheet}>
      <BalanceHeader eyebrow="AI tutor" title="Work it out, step by step" />
      <ScrollView ref={scrollViewRef} persistentScrollbar contentContainerStyle={styles.content}>
        <HintLevelButtons
          hints={sheet.hints}
          selectedLevel={selectedLevel}
          onSelect={selectLevel}
        />
        <HintPanel
          level={selectedLevel}
          hint={sheet.selectedHint}
          isPending={sheet.isHintPending}
          tutorStatus={tutorStatus}
        />
      </ScrollView>
      {renderMainAction()}
      <AskAiButton
        contextType="problem"
        contextId={problem.id}
        label="Ask AI a question"
        onPress={onAskQuestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: SPACING.md },
  content: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
