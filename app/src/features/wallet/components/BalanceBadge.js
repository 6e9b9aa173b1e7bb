import { Keyboard } from 'react-native';

import { AdOffer } from './AdOffer';
import { BalanceDetails } from './BalanceDetails';
import { BalanceHeader } from './BalanceHeader';
import { BottomSheet, Chip } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/formatCount';
import { useSheetWithAd } from '../hooks/useSheetWithAd';
import { useAvailableHintCount } from '../stores/walletStore';

/** The hint balance, which opens its details. `variant` is full ("5 hints") or compact ("5"). */
export function BalanceBadge({ variant = 'compact' }) {
  const hintCount = useAvailableHintCount();
  const { sheetProps, openSheet, watchAd, hasAdFailed } = useSheetWithAd();
  const fullLabel = formatCount(hintCount, 'hint');

  function openDetails() {
    Keyboard.dismiss();
    openSheet();
  }

  return (
    <>
      <Chip
        variant="warning"
        icon="bulb"
        label={variant === 'full' ? fullLabel : String(hintCount)}
        aria-label={fullLabel}
        onPress={openDetails}
      />
      <BottomSheet label="Your hints" {...sheetProps}>
        <BalanceHeader eyebrow="Balance" title="Your hints" />
        <BalanceDetails />
        <AdOffer hasAdFailed={hasAdFailed} onWatchAd={watchAd} />
      </BottomSheet>
    </>
  );
}
