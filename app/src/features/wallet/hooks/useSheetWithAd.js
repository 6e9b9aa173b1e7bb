import { useRef, useState } from 'react';

import { useRewardedAd } from './useRewardedAd';

/**
 * The state of a BottomSheet that offers an ad. On iOS an ad cannot open over a modal, so `watchAd`
 * hides the sheet, plays the ad and shows the sheet again. `closeSheet(onHidden)` calls `onHidden`
 * after the closing animation.
 */
export function useSheetWithAd() {
  const [isVisible, setIsVisible] = useState(false);
  const onHiddenRef = useRef(null);
  const rewardedAd = useRewardedAd();

  function openSheet() {
    onHiddenRef.current = null;
    rewardedAd.clearAdFailure();
    setIsVisible(true);
  }

  function closeSheet(onHidden) {
    // The second tap of a double tap lands on the backdrop, and must not discard the first's action.
    onHiddenRef.current ??= onHidden;
    setIsVisible(false);
  }

  function handleHidden() {
    const onHidden = onHiddenRef.current;
    onHiddenRef.current = null;
    onHidden?.();
  }

  function watchAd() {
    closeSheet(async () => {
      await rewardedAd.watchAd();
      setIsVisible(true);
    });
  }

  return {
    sheetProps: { isVisible, onClose: () => closeSheet(), onHidden: handleHidden },
    openSheet,
    closeSheet,
    watchAd,
    hasAdFailed: rewardedAd.hasAdFailed,
  };
}
