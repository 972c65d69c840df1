const assert = require('node:assert/strict');
const { test } = require('node:test');
const { findAccessibilityProblems } = require('./support/accessibility');
const { launchBrowser } = require('./support/browser');

const SAMPLE_PAGE = `<body style="background: #201925; color: white">
  <div role="button" style="width: 44px; height: 44px">Good</div>
  <div role="button" style="width: 44px; height: 30px">Short</div>
  <div tabindex="0" style="width: 44px; height: 44px">Bare</div>
  <input style="width: 44px; height: 44px">
  <div style="background: rgba(255, 255, 255, 0.05)"><p style="color: #cc31e8">Faint</p></div>
  <div style="height: 8px; overflow: hidden"><div>Clipped</div></div>
  <div style="margin-left: 99vw; width: 200px">Offscreen</div>
  <div style="width: 30px; overflow-wrap: break-word">Broken</div>
  <div style="width: 30px; overflow: hidden; text-overflow: ellipsis">Truncated</div>
  <div style="width: 30px; overflow-x: auto"><div style="width: 200px">Scrollable</div></div>`;

test("the screenshots' accessibility check finds each kind of problem", async (context) => {
  const browser = await launchBrowser();
  context.after(() => browser.close());
  const page = await browser.newPage();
  await page.setContent(SAMPLE_PAGE);

  const problems = await page.evaluate(findAccessibilityProblems);
  const expected = [
    /"Short" is 44 x 30/,
    /"Bare" has no role/,
    /no label: <input/,
    /"Faint".* 3\./,
    /"Clipped" overflows/,
    /"Offscreen" overflows/,
    /wraps inside "Broken"/,
  ];
  assert.equal(problems.length, expected.length, problems.join('\n'));
  expected.forEach((pattern, index) => assert.match(problems[index], pattern));
});
