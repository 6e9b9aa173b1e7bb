import { z } from 'zod/v3';
import { create } from 'zustand';

import { createPersistedStore } from '../../../shared/stores/createPersistedStore';
import {
  applyAdReward,
  applyDailyGrant,
  DAILY_FREE_HINT_COUNT,
  INITIAL_WALLET,
  MAX_DAILY_AD_COUNT,
  MAX_HINT_BALANCE,
  spendHints,
} from '../utils/wallet';

const countSchema = z.number().int().nonnegative();

export const useWalletStore = createPersistedStore({
  key: 'wallet',
  schema: z.object({
    hintBalance: countSchema.max(MAX_HINT_BALANCE),
    freeHintCount: countSchema.max(DAILY_FREE_HINT_COUNT),
    dailyGrantDate: z.string().date().nullable(),
    adRewardsToday: countSchema.max(MAX_DAILY_AD_COUNT),
  }),
  defaultData: INITIAL_WALLET,
});

// Reservations are never stored, so a request that dies with the process costs nothing.
export const useReservationStore = create(() => ({ reservedCount: 0 }));

export const { loadData: loadWallet } = useWalletStore.getState();

const { updateData: updateWallet } = useWalletStore.getState();

/** Returns the balance less the hints that requests in flight have reserved. */
export function getAvailableHintCount() {
  return useWalletStore.getState().data.hintBalance - useReservationStore.getState().reservedCount;
}

/** Subscribes to the value of `getAvailableHintCount`. */
export function useAvailableHintCount() {
  const hintBalance = useWalletStore((state) => state.data.hintBalance);
  return hintBalance - useReservationStore((state) => state.reservedCount);
}

export function reserveHint() {
  useReservationStore.setState(({ reservedCount }) => ({ reservedCount: reservedCount + 1 }));
}

export function releaseHint() {
  useReservationStore.setState(({ reservedCount }) => ({ reservedCount: reservedCount - 1 }));
}

export function chargeHint() {
  return updateWallet((wallet) => spendHints(wallet, 1));
}

export function creditAdReward() {
  return updateWallet(applyAdReward);
}

/** Grants the free hints of the local date `today`, unless they have been granted. */
export function grantDailyHints(today) {
  return updateWallet((wallet) => applyDailyGrant(wallet, today));
}
