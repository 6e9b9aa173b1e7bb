import { tapButton } from './actions.js';

const SWIPE_STEP_COUNT = 8;
const FRAME_SECONDS = 0.016;

/** Starts a session of `sessionLength` cards from Refresh Setup. */
export async function startRefreshSession(page, sessionLength) {
  await page.getByRole('radio', { name: new RegExp(`^${sessionLength} cards`) }).tap();
  await tapButton(page, `Start ${sessionLength} cards`);
  await getCurrentCard(page).waitFor();
}

/** Returns the scrollable part of the card on screen. */
export function getCurrentCard(page) {
  return page.getByRole('article');
}

export function waitForStationaryCard(page) {
  // A trial tap waits until its target has stopped moving.
  return getCurrentCard(page).tap({ trial: true });
}

export function tapTricky(page) {
  return page.getByRole('switch', { name: 'Tricky' }).tap();
}

/** Drags a finger up over the middle half of the current card. */
export async function swipeUp(page) {
  const sendSwipe = await prepareSwipeUp(page);
  await sendSwipe();
}

/** Locates the current card, and resolves to a function that sends the touches of `swipeUp`. */
export async function prepareSwipeUp(page) {
  await waitForStationaryCard(page);
  const { x, y, width, height } = await getCurrentCard(page).boundingBox();
  const getPoint = (progress) => ({ x: x + width / 2, y: y + height * (0.75 - progress / 2) });

  const client = await page.context().newCDPSession(page);
  // Explicit timestamps keep the velocity independent of the machine's load.
  let timestamp = Date.now() / 1000;
  function dispatchTouch(type, touchPoints) {
    timestamp += FRAME_SECONDS;
    return client.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  return async function sendSwipe() {
    await dispatchTouch('touchStart', [getPoint(0)]);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      await dispatchTouch('touchMove', [getPoint(step / SWIPE_STEP_COUNT)]);
    }
    await dispatchTouch('touchEnd', []);
    await client.detach();
  };
}
