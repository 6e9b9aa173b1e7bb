const DRAG_STEP_COUNT = 8;
const FRAME_SECONDS = 0.016;

/** Resolves to a function that drags a finger on `page` from `x` and `y` by `offsetY`. */
export async function prepareDrag(page, { x, y, offsetY }) {
  const client = await page.context().newCDPSession(page);
  // Explicit timestamps keep the velocity independent of the machine's load.
  let timestamp = Date.now() / 1000;

  function dispatchTouch(type, touchPoints) {
    timestamp += FRAME_SECONDS;
    return client.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  return async function sendDrag() {
    await dispatchTouch('touchStart', [{ x, y }]);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await dispatchTouch('touchMove', [{ x, y: y + (offsetY * step) / DRAG_STEP_COUNT }]);
    }
    await dispatchTouch('touchEnd', []);
    await client.detach();
  };
}
