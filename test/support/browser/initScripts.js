// Each function runs in the page before the app loads.

/**
 * Makes `Date` run on from `startTime`. Playwright's own clock also replaces the timestamps of
 * events, which makes the velocity of a swipe depend on the machine's load.
 */
export function offsetDate(startTime) {
  const offsetMs = Date.parse(startTime) - Date.now();

  window.Date = class OffsetDate extends Date {
    constructor(...dateArguments) {
      super(...(dateArguments.length > 0 ? dateArguments : [OffsetDate.now()]));
    }

    static now() {
      return super.now() + offsetMs;
    }
  };
}

/** Replaces `Math.random` with a Park-Miller generator, so that token shuffles repeat. */
export function seedRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 87;

  Math.random = () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Stores each `[key, text]` of `entries` whose key is still empty. */
export function fillStorage(entries) {
  for (const [key, text] of entries) {
    if (!(key in localStorage)) localStorage.setItem(key, text);
  }
}
