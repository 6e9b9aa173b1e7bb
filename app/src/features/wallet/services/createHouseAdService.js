import mitt from 'mitt';
import { createStore } from 'zustand';

/**
 * @typedef {object} AdService
 * @property {() => Promise<void>} load Prepares one ad. Rejects when there is none.
 * @property {() => void} show Plays the loaded ad, which ends with `closed` or `failed`.
 * @property {(eventName: string, listener: Function) => Function} addListener Subscribes to
 *   `rewardEarned`, `closed` or `failed`, and returns the function that unsubscribes.
 */

/** Creates the AdService of Refill's own promotions. `store` and `emitEvent` are for its host. */
export function createHouseAdService() {
  const emitter = mitt();
  const store = createStore(() => ({ status: 'idle', adIndex: -1 }));

  function emitEvent(eventName) {
    if (eventName !== 'rewardEarned') store.setState({ status: 'idle' });
    emitter.emit(eventName);
  }

  return {
    store,
    emitEvent,

    async load() {
      store.setState(({ adIndex }) => ({ status: 'loaded', adIndex: adIndex + 1 }));
    },

    show() {
      if (store.getState().status === 'loaded') store.setState({ status: 'showing' });
      else emitEvent('failed');
    },

    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return () => emitter.off(eventName, listener);
    },
  };
}
