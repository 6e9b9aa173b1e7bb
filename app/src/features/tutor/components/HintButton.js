import { HintSheetContent } from './HintSheetContent';
import { OfflineButton } from './OfflineButton';
import { BottomSheet, Button } from '../../../shared/components';
import { useSheetWithAd } from '../../wallet';
import { useIsOffline } from '../hooks/useIsOffline';
import { getProblemContextKey, useHints, useIsHintPending } from '../stores/hintStore';

/**
 * The "Get hint" button of `problem`, with its sheet. `getFilled()` returns the token in each blank.
 * `onHintReceive` is called when a hint arrives, `onHintView` when one is shown, and `onAskQuestion`
 * once the sheet hides. With `isReview`, the sheet does not open at an earlier round's last hint.
 */
export function HintButton({
  problem,
  isReview,
  getFilled,
  onHintReceive,
  onHintView,
  onAskQuestion,
  style,
}) {
  const isOffline = useIsOffline();
  const hints = useHints(problem.id);
  const isHintPending = useIsHintPending(problem.id);
  const { sheetProps, openSheet, closeSheet, watchAd, hasAdFailed } = useSheetWithAd();

  return (
    <>
      {isOffline ? (
        <OfflineButton
          contextKey={getProblemContextKey(problem.id)}
          receivedHintCount={hints.length}
          onPress={openSheet}
          style={style}
        />
      ) : (
        <Button
          label="Get hint"
          icon={isHintPending ? 'hourglass-outline' : 'bulb-outline'}
          variant="secondary"
          onPress={openSheet}
          style={style}
        />
      )}
      <BottomSheet label="AI tutor" {...sheetProps}>
        <HintSheetContent
          problem={problem}
          isReview={isReview}
          getFilled={getFilled}
          hasAdFailed={hasAdFailed}
          onHintReceive={onHintReceive}
          onHintView={onHintView}
          onWatchAd={watchAd}
          onAskQuestion={() => closeSheet(onAskQuestion)}
        />
      </BottomSheet>
    </>
  );
}
