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

function checkExport() {
  runExpoExport(['--platform', 'ios', '--platform', 'android', '--source-maps'], {
    APP_ENV: 'production',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://hopline.example',
  });
  const { ios, android } = readJson('metadata.json').fileMetadata;

  const developmentSources = [ios, android].flatMap(listDevelopmentSources);
  if (developmentSources.length > 0) {
    throw new Error(`The export holds development code: ${developmentSources.join(', ')}.`);
  }

  const iosSizeMb = measureSizeMb(ios);
  console.log(`iOS bytecode and assets: ${iosSizeMb.toFixed(2)} MB`);
  console.log(`Android bytecode and assets: ${measureSizeMb(android).toFixed(2)} MB`);
  if (iosSizeMb > MAX_IOS_SIZE_MB) {
    throw new Error(`The iOS export is over its limit of ${MAX_IOS_SIZE_MB} MB.`);
  }
}

try {
  checkExport();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
