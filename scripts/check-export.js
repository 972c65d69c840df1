// Exports the production entry for both platforms. Fails if it holds development code or is too big.
const fs = require('node:fs');
const path = require('node:path');
const { APP_ROOT, runExpoExport } = require('./processes');

const OUTPUT_DIRECTORY = path.join(APP_ROOT, 'dist');
const MAX_IOS_SIZE_MB = 8.3;
const DEVELOPMENT_SOURCE_PATTERN = /(^|\/)(dev|test|e2e)\//;

function readJson(fileName) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function listDevelopmentSources({ bundle }) {
  const sources = readJson(`${bundle}.map`).sources;
  const appSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!appSources.some((source) => source.endsWith('/App.js'))) {
    throw new Error(`The source map of ${bundle} does not list App.js, so it proves nothing.`);
  }
  return appSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function measureSizeMb({ bundle, assets }) {
  const fileNames = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const sizes = fileNames.map((name) => fs.statSync(path.join(OUTPUT_DIRECTORY, name)).size);
  return sizes.reduce((total, size) => total + size) / 1e6;
}

/** Exports with `args`, and returns the bundle and assets of each platform. */
function exportApp(args) {
  runExpoExport(args, {
    APP_ENV: 'production',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://hopline.example',
  });
  return readJson('metadata.json').fileMetadata;
}

function checkSources() {
  const { ios, android } = exportApp([
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
  ]);
  const developmentSources = [ios, android].flatMap(listDevelopmentSources);
  if (developmentSources.length > 0) {
    throw new Error(`The export holds development code: ${developmentSources.join(', ')}.`);
  }
}

/** Exports again, because source maps take the debug information out of the bytecode. */
function checkSize() {
  const sizeMb = measureSizeMb(exportApp(['--platform', 'ios']).ios);
  console.log(`iOS bytecode and assets: ${sizeMb.toFixed(2)} MB`);
  if (sizeMb > MAX_IOS_SIZE_MB) {
    throw new Error(`The iOS export is over its limit of ${MAX_IOS_SIZE_MB} MB.`);
  }
}

try {
  checkSources();
  checkSize();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
