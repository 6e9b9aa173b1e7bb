import { create } from 'zustand';

import { creditAdReward } from './walletStore';

// Shared by every screen that offers an ad, so that only one ad plays and is credited at a time.
const useRewardedAdStore = create(() => ({ isPlaying: false, removeRewardListener: null }));

/**
 * Loads and shows one ad of `adService`, and credits its reward at most once. Resolves to "closed"
 * or "failed" when the ad ends, or to "ignored" if another ad is playing.
 */
export async function playRewardedAd(adService) {
  if (useRewardedAdStore.getState().isPlaying) return 'ignored';

  useRewardedAdStore.setState({ isPlaying: true });
  const outcome = await showAd(adService).catch(() => 'failed');
  // After "closed" the listener stays, because rewardEarned can follow that event.
  if (outcome === 'failed') unsubscribeFromReward();
  useRewardedAdStore.setState({ isPlaying: false });
  return outcome;
}

async function showAd(adService) {
  await adService.load();
  subscribeToReward(adService);

  return new Promise((resolve) => {
    const listenerRemovers = ['closed', 'failed'].map((eventName) =>
      adService.addListener(eventName, () => {
        listenerRemovers.forEach((removeListener) => removeListener());
        resolve(eventName);
      }),
    );
    adService.show();
  });
}

function subscribeToReward(adService) {
  unsubscribeFromReward();
  const removeRewardListener = adService.addListener('rewardEarned', () => {
    unsubscribeFromReward();
    creditAdReward();
  });
  useRewardedAdStore.setState({ removeRewardListener });
}

function unsubscribeFromReward() {
  useRewardedAdStore.getState().removeRewardListener?.();
  useRewardedAdStore.setState({ removeRewardListener: null });
}
