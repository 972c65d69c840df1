const HOUR_MS = 60 * 60 * 1000;
const GESTURE_STEP_COUNT = 12;
const GESTURE_STEP_MS = 30;

const getTimeInHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** The Helsinki bars called `names`, in that order. */
async function findBars(user, names) {
  const { items } = await user.api.get('/bars', { lat: 60.1699, lon: 24.9445, radius: 2000 });
  return names.map((name) => items.find((bar) => bar.name === name));
}

/** Opens the app with `user` signed in, on the route `name`. */
async function openRoute(openApp, user, name, params) {
  const phone = await openApp({ user });
  await phone.navigate(name, params);
  return phone;
}

async function renameCrawl(phone, title) {
  await phone.tap(/^Rename/);
  await phone.fill('Title', title);
  await phone.page.keyboard.press('Enter');
}

/** Adds the bar `name` in the Crawl Editor by searching for it. */
async function addStop(phone, name) {
  await phone.tap('Add stop');
  await phone.fill(/^Search/, name);
  await phone.tapElement(phone.page.getByRole('dialog').getByRole('button', { name }).first());
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Touches the centre of `locator`, moves the finger by `offset` and lifts it. */
async function dragByTouch(phone, locator, offset) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  const sendTouch = async (type, progress) => {
    const point = {
      x: x + width / 2 + (offset.x ?? 0) * progress,
      y: y + height / 2 + (offset.y ?? 0) * progress,
    };
    const touchPoints = type === 'touchEnd' ? [] : [point];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await phone.page.waitForTimeout(GESTURE_STEP_MS);
  };

  await sendTouch('touchStart', 0);
  await phone.page.waitForTimeout(10 * GESTURE_STEP_MS);
  for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
    await sendTouch('touchMove', step / GESTURE_STEP_COUNT);
  }
  await phone.page.waitForTimeout(10 * GESTURE_STEP_MS);
  await sendTouch('touchEnd', 1);
}

module.exports = { addStop, dragByTouch, findBars, getTimeInHours, openRoute, renameCrawl };
