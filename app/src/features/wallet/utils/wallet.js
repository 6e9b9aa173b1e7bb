import { addLocalDays } from '../../../shared/utils/localDate';

export const DAILY_FREE_HINT_COUNT = 5;
export const MAX_HINT_BALANCE = 20;
export const AD_REWARD_HINT_COUNT = 3;
export const MAX_DAILY_AD_COUNT = 5;

export const INITIAL_WALLET = {
  hintBalance: DAILY_FREE_HINT_COUNT,
  freeHintCount: DAILY_FREE_HINT_COUNT,
  dailyGrantDate: null,
  adRewardsToday: 0,
};

/** Splits `hintBalance` into the free part and the earned part, which carries over at midnight. */
export function splitBalance({ hintBalance, freeHintCount }) {
  // A damaged freeHintCount is replaced by its default, which can exceed hintBalance.
  const earnedHintCount = Math.max(hintBalance - freeHintCount, 0);
  return { freeHintCount: hintBalance - earnedHintCount, earnedHintCount };
}

/** Returns `wallet` on the local date `today`. Only a date after `dailyGrantDate` grants hints. */
export function applyDailyGrant(wallet, today) {
  const { dailyGrantDate } = wallet;

  if (dailyGrantDate === null || dailyGrantDate < today) {
    const { earnedHintCount } = splitBalance(wallet);
    const freeHintCount = Math.min(DAILY_FREE_HINT_COUNT, MAX_HINT_BALANCE - earnedHintCount);
    const hintBalance = earnedHintCount + freeHintCount;
    return { hintBalance, freeHintCount, dailyGrantDate: today, adRewardsToday: 0 };
  }

  // Travelling west puts dailyGrantDate one day ahead; more than that was a wrong clock.
  return dailyGrantDate > addLocalDays(today, 1) ? { ...wallet, dailyGrantDate: today } : wallet;
}

/** Returns `wallet` less `hintCount` hints, taken from the free ones first. */
export function spendHints(wallet, hintCount) {
  return {
    ...wallet,
    hintBalance: wallet.hintBalance - hintCount,
    freeHintCount: Math.max(wallet.freeHintCount - hintCount, 0),
  };
}

export function getRemainingAdCount({ adRewardsToday }) {
  return MAX_DAILY_AD_COUNT - adRewardsToday;
}

/** Returns whether `wallet` is offered an ad: "available", "dailyLimit" or "balanceLimit". */
export function getAdAvailability(wallet) {
  if (getRemainingAdCount(wallet) === 0) return 'dailyLimit';
  if (wallet.hintBalance + AD_REWARD_HINT_COUNT > MAX_HINT_BALANCE) return 'balanceLimit';
  return 'available';
}

/** Returns `wallet` with the reward of one ad, within the daily and balance limits. */
export function applyAdReward(wallet) {
  if (getRemainingAdCount(wallet) === 0) return wallet;

  return {
    ...wallet,
    hintBalance: Math.min(wallet.hintBalance + AD_REWARD_HINT_COUNT, MAX_HINT_BALANCE),
    adRewardsToday: wallet.adRewardsToday + 1,
  };
}
