// Runs the browser flows: every e2e/*.test.js, or the files and node:test options given.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { findChromium } = require('./support/browser');
const { runWithServers } = require('./support/environment');

function listFlowFiles() {
  return fs
    .readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(__dirname, name));
}

async function runFlows() {
  const args = process.argv.slice(2);
  const options = args.filter((arg) => arg.startsWith('--'));
  const files = args.filter((arg) => !arg.startsWith('--'));
  const runner = spawn(
    process.execPath,
    [
      ...['--test', '--test-reporter=spec', '--test-concurrency=1', ...options],
      ...(files.length > 0 ? files : listFlowFiles()),
    ],
    { stdio: 'inherit' },
  );
  const [exitCode] = await once(runner, 'exit');
  process.exitCode = exitCode ?? 1;
}

async function main() {
  findChromium();
  await runWithServers(runFlows);
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
