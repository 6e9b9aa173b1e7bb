import { useStore } from 'zustand';

import { HouseAd } from './HouseAd';

/** Plays the house ad whenever `adService`, from `createHouseAdService`, is showing one. */
export function HouseAdHost({ adService }) {
  const { status, adIndex } = useStore(adService.store);
  if (status !== 'showing') return null;

  return <HouseAd adIndex={adIndex} onEvent={adService.emitEvent} />;
}
