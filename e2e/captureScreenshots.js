// Captures the scenes in e2e/screenshots/ on each display, and checks each for accessibility.
// Usage: npm run screenshots -- [--size 390x844] [--font-scale 2] [AREA | AREA/SCENE]...
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { APP_ROOT } = require('../scripts/processes');
const { findAccessibilityProblems } = require('./support/accessibility');
const { launchBrowser } = require('./support/browser');
const { runWithServers } = require('./support/environment');
const { openPhone } = require('./support/phone');

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(APP_ROOT, 'screenshots');
const SIZES = ['390x844', '320x568'];

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true },
    'font-scale': { type: 'string' },
  },
});

/** `name` is the directory of the display's captures, such as `390x844-text200`. */
function createDisplay(size, fontScale = 1) {
  const [width, height] = size.split('x').map(Number);
  if (!(width > 0 && height > 0 && fontScale > 0)) {
    throw new Error('--size must be WIDTHxHEIGHT, and --font-scale a positive number.');
  }
  const name = fontScale === 1 ? size : `${size}-text${Math.round(fontScale * 100)}`;
  return { name, viewport: { width, height }, fontScale };
}

function listDisplays() {
  const { size: sizes, 'font-scale': fontScale } = options;
  if (!sizes && !fontScale) {
    return [...SIZES.map((size) => createDisplay(size)), createDisplay(SIZES[0], 2)];
  }
  return (sizes ?? [SIZES[0]]).map((size) => createDisplay(size, Number(fontScale ?? 1)));
}

/** Each file exports `{ sceneName: async (openApp) => { … await phone.capture('name') } }`. */
function listScenes() {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => {
      const area = path.basename(fileName, '.js');
      const scenes = Object.entries(require(path.join(SCENE_DIRECTORY, fileName)));
      return scenes.map(([name, run]) => ({ area, id: `${area}/${name}`, run }));
    })
    .filter(
      ({ area, id }) => filters.length === 0 || filters.includes(area) || filters.includes(id),
    );
}

/** Runs in the page. Resolves once no control or dialog has moved for half a second. */
async function waitForStableLayout() {
  const readLayout = () =>
    JSON.stringify([...document.querySelectorAll('[role]')].map((e) => e.getBoundingClientRect()));
  // A spinner never stops, so the wait is bounded.
  for (let sampleCount = 0, layout; sampleCount < 8 && layout !== readLayout(); sampleCount++) {
    layout = readLayout();
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 500));
  }
  // Playwright scrolls even a clipped view to reach a sheet that is sliding in. No finger can.
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop && getComputedStyle(element).overflowY === 'hidden')
      element.scrollTop = 0;
  }
}

/** Runs `scene` on `display`, and returns its problems. */
async function captureScene(browser, scene, display) {
  const problems = [];
  const phones = [];

  async function capture({ page }, name) {
    await page.evaluate(waitForStableLayout);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, display.name, `${scene.area}-${name}.png`),
    });
    const found = await page.evaluate(findAccessibilityProblems);
    problems.push(...found.map((problem) => `${name}: ${problem}`));
  }

  async function openApp(phoneOptions) {
    const { viewport, fontScale } = display;
    const phone = await openPhone(browser, {
      viewport,
      fontScale,
      deviceScaleFactor: 2,
      ...phoneOptions,
    });
    phones.push(phone);
    return Object.assign(phone, { capture: (name) => capture(phone, name) });
  }

  try {
    await scene.run(openApp);
  } catch (error) {
    problems.push(error.stack);
    if (phones.length > 0) await capture(phones.at(-1), 'failure');
  }
  for (const phone of phones) {
    problems.push(...(await phone.getErrors()));
    await phone.page.context().close();
  }
  return problems;
}

function writeContactSheet() {
  const figures = fs
    .readdirSync(OUTPUT_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.png'))
    .sort((a, b) => path.basename(a).localeCompare(path.basename(b)) || b.localeCompare(a))
    .map((name) => `<figure><figcaption>${name}</figcaption><img src="${name}"></figure>`);
  const style = `body { display: flex; flex-wrap: wrap; background: #0d0a10; color: #b8a5c4;
    font: 12px sans-serif } figure { margin: 12px } img { zoom: 0.35; border-radius: 48px }`;
  const filePath = path.join(OUTPUT_DIRECTORY, 'index.html');
  fs.writeFileSync(
    filePath,
    `<!doctype html><title>Hopline</title><style>${style}</style>${figures.join('\n')}`,
  );
  console.log(`Contact sheet: ${filePath}`);
}

async function captureScenes(scenes, displays) {
  if (filters.length === 0) fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const browser = await launchBrowser();
  for (const display of displays) {
    for (const scene of scenes) {
      const problems = await captureScene(browser, scene, display);
      console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${scene.id} at ${display.name}`);
      problems.forEach((problem) => console.log(`         ${problem}`));
      if (problems.length > 0) process.exitCode = 1;
    }
  }
  await browser.close();
  writeContactSheet();
}

async function main() {
  const scenes = listScenes();
  if (scenes.length === 0) throw new Error(`No scene matches ${filters.join(', ')}.`);
  const displays = listDisplays();
  await runWithServers(() => captureScenes(scenes, displays));
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
