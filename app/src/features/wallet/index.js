export { AdOffer } from './components/AdOffer';
export { BalanceBadge } from './components/BalanceBadge';
export { BalanceHeader } from './components/BalanceHeader';
export { HouseAdHost } from './components/HouseAdHost';
export { useDailyHintGrant } from './hooks/useDailyHintGrant';
export { useRewardedAd } from './hooks/useRewardedAd';
export { useSheetWithAd } from './hooks/useSheetWithAd';
export { createHouseAdService } from './services/createHouseAdService';
export {
  chargeHint,
  getAvailableHintCount,
  loadWallet,
  releaseHint,
  reserveHint,
  useAvailableHintCount,
} from './stores/walletStore';
export { DAILY_FREE_HINT_COUNT } from './utils/wallet';
