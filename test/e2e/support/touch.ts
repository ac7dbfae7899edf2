import type { Locator } from '@playwright/test';

const HOLD_MS = 700;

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
  await session.send('Input.synthesizeScrollGesture', {
    ...point,
    xDistance: -x,
    yDistance: -y,
    speed: 2000,
    gestureSourceType: 'touch',
  });
  await session.detach();
}
