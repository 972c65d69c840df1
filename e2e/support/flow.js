const assert = require('node:assert/strict');
const path = require('node:path');
const { after, test } = require('node:test');
const { launchBrowser } = require('./browser');
const { OUTPUT_DIRECTORY } = require('./environment');
const { openPhone } = require('./phone');

let browserPromise;

after(async () => (await browserPromise)?.close());

async function saveFailureScreenshots(title, phones) {
  const baseName = title.replace(/\W+/g, '-').slice(0, 60);
  for (const [index, { page }] of phones.entries()) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${baseName}-${index}.png`) });
  }
}

/**
 * Declares a test whose `run` gets `openApp(options)`, which resolves to a Phone (phone.js). An
 * uncaught error in the app fails the test. A failure leaves screenshots in e2e/output.
 */
function testFlow(title, run) {
  test(title, async () => {
    const phones = [];
    async function openApp(options) {
      browserPromise ??= launchBrowser();
      const phone = await openPhone(await browserPromise, options);
      phones.push(phone);
      return phone;
    }
    const getErrors = async () => (await Promise.all(phones.map((p) => p.getErrors()))).flat();

    try {
      await run(openApp);
      assert.deepEqual(await getErrors(), []);
    } catch (error) {
      (await getErrors()).forEach((appError) => console.error(appError));
      await saveFailureScreenshots(title, phones);
      throw error;
    } finally {
      await Promise.all(phones.map(({ page }) => page.context().close()));
    }
  });
}

module.exports = { testFlow };
