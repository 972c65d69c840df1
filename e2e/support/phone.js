const ACTION_TIMEOUT_MS = 60_000;
// Metro builds the bundle on the first request.
const LOAD_TIMEOUT_MS = 300_000;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];

function createInitialStorage({ user, location, device, fontScale }) {
  const settings = {
    apiUrl: process.env.E2E_API_URL,
    isPanelHidden: true,
    location,
    device,
    fontScale,
  };
  const { token, api, ...profile } = user ?? {};
  return {
    'dev.settings': JSON.stringify(settings),
    ...(user && { 'session.token': token, 'session.user': JSON.stringify(profile) }),
  };
}

/** Runs in the page. Resolves once every sheet has been on the screen and still for five frames. */
async function waitForRestingSheets() {
  const RESTING_FRAME_COUNT = 5;
  for (let frameCount = 0, previousLayout; frameCount < RESTING_FRAME_COUNT;) {
    const sheets = [...document.querySelectorAll('[role="dialog"]')];
    const boxes = sheets.map((sheet) => sheet.getBoundingClientRect());
    if (boxes.length === 0) break;
    const layout = JSON.stringify(boxes);
    const isOnScreen = boxes.every(({ bottom }) => Math.floor(bottom) <= window.innerHeight);
    frameCount = isOnScreen && layout === previousLayout ? frameCount + 1 : 0;
    previousLayout = layout;
    await new Promise(requestAnimationFrame);
  }
  return true;
}

/** The app on an emulated phone. `page` is its Playwright page. */
class Phone {
  /** Uncaught errors and the crash reporter's reports. */
  errors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
  }

  /** Starts the app at `path`, such as `/join/CODE`. Whatever it has stored stays. */
  async restart(path = '/') {
    await this.page.goto(process.env.E2E_APP_URL + path, { timeout: LOAD_TIMEOUT_MS });
    await this.page.waitForFunction(
      () =>
        window.hopline?.navigationRef.isReady() ||
        window.hopline?.device.getState().events.some((event) => event.type === 'recordError'),
    );
    const errors = await this.getErrors();
    if (errors.length > 0) throw new Error(`The app failed to start: ${errors.join('\n')}`);
  }

  /** The visible button, tab, radio, checkbox, switch or link labelled `name` (text or RegExp). */
  getControl(name) {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((either, locator) => either.or(locator))
      .last();
  }

  tap(name) {
    return this.tapElement(this.getControl(name));
  }

  /**
   * Playwright alone takes a sheet that is about to move for a stable one. The sheet then moves
   * between the touch and the click, and the click lands on another control.
   */
  async tapElement(locator) {
    await locator.waitFor();
    await this.page.waitForFunction(waitForRestingSheets);
    await locator.tap();
  }

  fill(label, text) {
    return this.page.getByRole('textbox', { name: label }).last().fill(text);
  }

  waitForText(text, state = 'visible') {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor({ state });
  }

  /** Opens a route directly. A flow that a user could follow should tap instead. */
  navigate(name, params) {
    return this.page.evaluate(
      (route) => window.hopline.navigationRef.navigate(...route),
      [name, params],
    );
  }

  waitForRoute(name) {
    return this.page.waitForFunction(
      (routeName) => window.hopline.navigationRef.getCurrentRoute()?.name === routeName,
      name,
    );
  }

  /** Changes the GPS's state, as in dev/location.js. */
  setLocation(changes) {
    return this.page.evaluate((state) => window.hopline.services.location.setState(state), changes);
  }

  setPosition({ lat, lon }, accuracyM = 10) {
    return this.setLocation({ position: { lat, lon }, accuracyM });
  }

  /** Changes the rest of the phone's state, as in dev/device.js. */
  setDevice(changes) {
    return this.page.evaluate((state) => window.hopline.device.setState(state), changes);
  }

  setAirplaneMode(isAirplaneMode) {
    return this.setDevice({ isAirplaneMode });
  }

  /** What the app asked of the phone since it started, such as the `shareText` events. */
  async getEvents(type) {
    const events = await this.page.evaluate(() => window.hopline?.device.getState().events ?? []);
    return events.filter((event) => event.type === type);
  }

  async getErrors() {
    return [...this.errors, ...(await this.getEvents('recordError')).map((event) => event.stack)];
  }

  /** Taps the control `name`, and answers the camera or the gallery with the JPEG `buffers`. */
  async choosePhotos(name, buffers) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(
      buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
  }

  /** Leaves the API requests whose path matches the RegExp `pattern` unanswered. */
  stallRequests(pattern) {
    return this.#routeRequests(pattern, () => {});
  }

  /** Answers the API requests whose path matches the RegExp `pattern` with a 503. */
  failRequests(pattern) {
    const json = { code: 'unavailable', message: 'Hopline is having trouble. Try again shortly.' };
    const headers = { 'Access-Control-Allow-Origin': '*' };
    return this.#routeRequests(pattern, (route) => route.fulfill({ status: 503, json, headers }));
  }

  restoreRequests() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  #routeRequests(pattern, handler) {
    const isMatch = (url) => url.origin === process.env.E2E_API_URL && pattern.test(url.pathname);
    return this.page.route(isMatch, handler);
  }
}

/**
 * @param {object} [options]
 * @param {object} [options.user] From `createUser` or `signIn`. Without one the app is signed out.
 * @param {object} [options.location] The GPS's initial state (dev/location.js).
 * @param {object} [options.device] The rest of the phone's initial state (dev/device.js).
 * @param {number} [options.fontScale] The system's text size, such as 2 for 200%.
 * @param {string} [options.path] The link that opens the app.
 * @param {(phone: Phone) => Promise<void>} [options.beforeStart]
 */
async function openPhone(browser, options = {}) {
  const storage = Object.entries(createInitialStorage(options));
  const localStorage = storage.map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    viewport: options.viewport ?? DEFAULT_VIEWPORT,
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    storageState: { cookies: [], origins: [{ origin: process.env.E2E_APP_URL, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const phone = new Phone(await context.newPage());
  await options.beforeStart?.(phone);
  await phone.restart(options.path);
  return phone;
}

module.exports = { openPhone };
