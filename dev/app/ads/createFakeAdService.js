import { createHouseAdService } from '@refill/app/src/features/wallet/services/createHouseAdService';

/**
 * Creates an AdService that emits an event only on `emitEvent(eventName)`. `calls` records the name
 * of each `load` and `show` call.
 */
export function createFakeAdService() {
  // The countdown belongs to the house ad's host, so the service alone emits nothing.
  const adService = createHouseAdService();
  const calls = [];

  return {
    ...adService,
    calls,

    load() {
      calls.push('load');
      return adService.load();
    },

    show() {
      calls.push('show');
      adService.show();
    },
  };
}
