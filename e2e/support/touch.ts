const STEP_COUNT = 12;

/** Drags one finger between two { x, y } points with real touch events. */
async function swipe(page, from, to) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / STEP_COUNT;
    const y = from.y + ((to.y - from.y) * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export const swipeLeft = (page, y = 400) => swipe(page, { x: 340, y }, { x: 60, y });
export const swipeRight = (page, y = 400) => swipe(page, { x: 60, y }, { x: 340, y });
