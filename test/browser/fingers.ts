const STEPS = 12;
const FRAME_MS = 16;

/** Real touch events on an element. Each finger is its offset from the middle, in pixels. */
export const fingersOn = async locator => {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.hover({trial: true});
  const box = await locator.boundingBox();

  // Events carry their own times, so that a busy machine doesn't slow a flick.
  let timeMs = Date.now();
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (timeMs += FRAME_MS) / 1000,
      touchPoints: fingers.map(([x, y], id) => ({
        id,
        x: box.x + box.width / 2 + x,
        y: box.y + box.height / 2 + y,
      })),
    });

  const press = fingers => send('touchStart', fingers);

  const slide = async (from, to) => {
    await press(from);
    for (let step = 1; step <= STEPS; step++) {
      const along = (start, end) => start + ((end - start) * step) / STEPS;
      await send(
        'touchMove',
        from.map(([x, y], i) => [along(x, to[i][0]), along(y, to[i][1])]),
      );
    }
  };

  return {press, slide, lift: () => send('touchEnd', [])};
};
