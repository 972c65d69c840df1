const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is missing: put "chromium" on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

module.exports = { findChromium, launchBrowser };
