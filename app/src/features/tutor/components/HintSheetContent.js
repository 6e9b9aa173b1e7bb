import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AskAiButton } from './AskAiButton';
import { HintLevelButtons } from './HintLevelButtons';
import { HintPanel } from './HintPanel';
import { Button, ScrollPrompt } from '../../../shared/components';
import { useScrollOverflow } from '../../../shared/hooks/useScrollOverflow';
import { SPACING } from '../../../shared/styles';
import { AdOffer, BalanceHeader } from '../../wallet';
import { useHintSheet } from '../hooks/useHintSheet';
import { getLevelDetails } from '../utils/hintLevels';

/** The hint sheet of `problem`: the four levels, the selected one's text, and the next actions. */
export function HintSheetContent({
  problem,
  isReview,
  getFilled,
  hasAdFailed,
  onHintReceive,
  onHintView,
  onWatchAd,
  onAskQuestion,
}) {
  const sheet = useHintSheet({ problem, isReview, getFilled, onHintReceive, onHintView });
  const { nextLevel, selectedLevel, tutorStatus, isInCooldown, selectLevel } = sheet;
  const scrollViewRef = useRef(null);
  const { isOverflowing, isAtTop, handlerProps } = useScrollOverflow();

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
        label={`${getLevelDetails(nextLevel).requestLabel} · 1 hint`}
        disabled={tutorStatus !== 'ready' || isInCooldown}
        onPress={() => selectLevel(nextLevel)}
      />
    );
  }

  return (
    <View style={styles.sheet}>
      <BalanceHeader eyebrow="AI tutor" title="Work it out, step by step" />
      <View style={styles.scrollArea}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content} {...handlerProps}>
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
        {isOverflowing && isAtTop && <ScrollPrompt />}
      </View>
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
  scrollArea: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
