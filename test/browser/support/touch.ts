const STEPS = 8;

export async function centreOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts real fingers on the screen, to move and then lift. */
export async function touch(page, ...points) {
  const session = await page.context().newCDPSession(page);
  const send = async (type, touchPoints) => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
  let current = points;
  await send(
    'touchStart',
    points.map((point, id) => ({ ...point, id })),
  );
  return {
    async moveTo(...targets) {
      for (let step = 1; step <= STEPS; step++) {
        const along = (from, to) => from + ((to - from) * step) / STEPS;
        await send(
          'touchMove',
          current.map(({ x, y }, id) => ({
            id,
            x: along(x, targets[id].x),
            y: along(y, targets[id].y),
          })),
        );
      }
      current = targets;
    },
    lift: () => send('touchEnd', []),
  };
}

export async function drag(page, from, to, { holdMs = 0 } = {}) {
  const finger = await touch(page, from);
  await page.waitForTimeout(holdMs);
  await finger.moveTo(to);
  await finger.lift();
}
