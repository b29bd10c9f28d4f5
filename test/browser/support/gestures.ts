const STEPS = 10;

/** Waits until a control has stopped moving, and gives its box. */
export async function restingBox(control) {
  await control.waitFor();
  return control.evaluate(async (element) => {
    let box = '';
    for (let stillFrames = 0; stillFrames < 10;) {
      await new Promise(requestAnimationFrame);
      const next = JSON.stringify(element.getBoundingClientRect());
      stillFrames = next === box ? stillFrames + 1 : 0;
      box = next;
    }
    return JSON.parse(box);
  });
}

function mouse(page) {
  return {
    async down({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  };
}

/** Playwright's touchscreen only taps. These touches go through the browser, so they scroll too. */
async function touch(page) {
  const browser = await page.context().newCDPSession(page);
  const send =
    (type) =>
    (...points) =>
      browser.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
  return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') };
}

/** `offsetsAt` takes the gesture's progress, from 0 to 1, and places each pointer off the centre. */
async function perform(control, device, offsetsAt) {
  const box = await restingBox(control);
  const pointsAt = (progress) =>
    offsetsAt(progress).map(([x, y]) => ({
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2 + y,
    }));
  const pointer = await { mouse, touch }[device](control.page());
  await pointer.down(...pointsAt(0));
  for (let step = 1; step <= STEPS; step += 1) {
    // One step a frame, so that a fast machine does not turn a short swipe into a fling.
    await control.page().evaluate(() => new Promise(requestAnimationFrame));
    await pointer.move(...pointsAt(step / STEPS));
  }
  await pointer.up();
}

/** Drags through the centre of a control, by mouse or by touch. */
export function swipe(control, device, { x = 0, y = 0 }) {
  return perform(control, device, (progress) => [[x * (progress - 0.5), y * (progress - 0.5)]]);
}

export function pinchOpen(control) {
  return perform(control, 'touch', (progress) =>
    [-1, 1].map((side) => [side * (30 + 120 * progress), 0]),
  );
}

/** The second tap waits for `next` to come under it, but is stamped 150 ms after the first. */
export async function doubleTap(control, device, next) {
  const page = control.page();
  const box = await restingBox(control);
  const point = { x: box.right - 20, y: box.y + box.height / 2 };
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;

  async function tapOnce(clickCount) {
    const timestamp = start + 0.15 * (clickCount - 1);
    if (device === 'mouse') {
      const click = { ...point, button: 'left', clickCount, timestamp };
      await browser.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
      await browser.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
    } else {
      const finger = { touchPoints: [point], timestamp };
      await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', ...finger });
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', ...finger });
    }
  }

  await tapOnce(1);
  await restingBox(next);
  const isUnder = await next.evaluate(
    (element, { x, y }) => element.contains(document.elementFromPoint(x, y)),
    point,
  );
  if (!isUnder) throw new Error('The second tap would miss the control that it is to try.');
  await tapOnce(2);
  // Time for a press that should not have counted to show its effect.
  await page.waitForTimeout(1000);
}
