/** Drags a finger through some points. It can wait for something after it lands, and before it lifts. */
export async function dragFinger(page, [first, ...rest], { afterLanding, beforeLifting } = {}) {
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', first);
  await afterLanding?.();
  for (const point of rest) await touch('touchMove', point);
  await beforeLifting?.();
  await touch('touchEnd');
}

/** The points of a straight drag. */
export const straight = (from, { x = 0, y = 0 }) =>
  [0, 0.25, 0.5, 0.75, 1].map((part) => ({ x: from.x + x * part, y: from.y + y * part }));
