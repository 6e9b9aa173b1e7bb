import { createFakeAdService } from '../../../../../../dev/app/ads/createFakeAdService';
import { playRewardedAd } from '../rewardedAdStore';
import { getAvailableHintCount, loadWallet } from '../walletStore';

let adService;

async function playAdWithEvents(eventNames) {
  const outcome = playRewardedAd(adService);
  for (const eventName of eventNames) {
    await jest.advanceTimersByTimeAsync(0);
    adService.emitEvent(eventName);
  }
  return outcome;
}

beforeEach(() => {
  adService = createFakeAdService();
  return loadWallet();
});

it.each([
  [['rewardEarned', 'closed'], 8],
  [['closed', 'rewardEarned'], 8],
  [['rewardEarned', 'rewardEarned', 'closed', 'rewardEarned'], 8],
  [['closed'], 5],
  [['failed'], 5],
  [['failed', 'rewardEarned'], 5],
])('after the events %j, turns a balance of 5 into %i', async (eventNames, expectedBalance) => {
  await playAdWithEvents(eventNames);

  expect(getAvailableHintCount()).toBe(expectedBalance);
});

it('credits a completed ad once after an earlier ad was closed early', async () => {
  await playAdWithEvents(['closed']);
  await playAdWithEvents(['rewardEarned', 'closed']);

  expect(getAvailableHintCount()).toBe(8);
});

it('shows one ad for a double tap', async () => {
  await Promise.all([playAdWithEvents(['closed']), playRewardedAd(adService)]);

  expect(adService.calls).toEqual(['load', 'show']);
});

it('fails without calling show when load rejects', async () => {
  adService.load = () => Promise.reject(new Error('No ad is available'));

  expect(await playRewardedAd(adService)).toBe('failed');
  expect(adService.calls).toEqual([]);
});
