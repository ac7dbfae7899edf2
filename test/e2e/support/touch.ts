import type { Locator } from '@playwright/test';

const HOLD_MS = 700;
const DRAG_STEPS = 8;
const SLOW_PIXELS_PER_SECOND = 30;

async function fingerOn(target: Locator) {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  const screen = target.page().viewportSize();
  if (!box || !screen) throw new Error(`${target} is not on screen.`);
  const middle = (start: number, size: number, limit: number) =>
    (Math.max(start, 0) + Math.min(start + size, limit)) / 2;
  return {
    session: await target.page().context().newCDPSession(target.page()),
    point: { x: middle(box.x, box.width, screen.width), y: middle(box.y, box.height, screen.height) },
  };
}

export async function longPress(target: Locator): Promise<void> {
  const { session, point } = await fingerOn(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  // On the page's own clock, so the app's shorter timer fires first however busy the machine is.
  await target
    .page()
    .evaluate((ms) => new Promise((done) => requestAnimationFrame(() => setTimeout(done, ms))), HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags a finger from the target's middle, without a fling. Positive distances scroll down and right. */
export async function scrollByTouch(target: Locator, { x = 0, y = 0 }): Promise<void> {
  const { session, point } = await fingerOn(target);
  const now = Date.now() / 1000;
  // Stamped as a slow drag, whatever the real pace, so that the content stops with the finger.
  const seconds = Math.hypot(x, y) / SLOW_PIXELS_PER_SECOND;
  for (let step = 0; step <= DRAG_STEPS; step++) {
    const part = step / DRAG_STEPS;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: point.x - x * part, y: point.y - y * part }],
      timestamp: now - seconds * (1 - part),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: now });
  await target
    .page()
    .evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await session.detach();
}
