import { tapButton } from './actions.js';
import { prepareDrag } from './touch.js';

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
  return prepareDrag(page, { x: x + width / 2, y: y + height * 0.75, offsetY: -height / 2 });
}
