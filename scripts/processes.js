const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const APP_ROOT = path.dirname(__dirname);
const SERVER_ROOT = path.join(APP_ROOT, 'server');
const EXPO_CLI = require.resolve('expo/bin/cli');
// Online, the CLI contacts expo.dev and exits when it cannot. Nothing here needs that service.
const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 30_000;

/** Runs `command` to its end with its output shown, and throws unless it succeeds. */
function runCommand(command, args, options) {
  const { status } = spawnSync(command, args, { cwd: APP_ROOT, stdio: 'inherit', ...options });
  if (status !== 0) {
    throw new Error(`"${path.basename(command)} ${args.join(' ')}" exited with status ${status}.`);
  }
}

/** Runs `expo export` with `args`, and with `env` added to the environment. */
function runExpoExport(args, env) {
  runCommand(process.execPath, [EXPO_CLI, 'export', ...args], {
    env: { ...EXPO_ENV, CI: '1', ...env },
  });
}

/** Builds the dev server first, because `go run` does not pass signals on to its program. */
function startDevServer({ env, output }) {
  const binaryPath = path.join(SERVER_ROOT, 'bin', 'hopline-dev');
  runCommand('go', ['build', '-o', binaryPath, './dev'], { cwd: SERVER_ROOT });
  return spawn(binaryPath, {
    cwd: SERVER_ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
  });
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child) {
  if (isRunning(child)) {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await once(child, 'exit');
    clearTimeout(killTimer);
  }
}

/** Resolves when `url` answers with success. Throws if the process `child` ends first. */
async function waitUntilServing(url, child) {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The process that serves ${url} exited with status ${child.exitCode}.`);
}

module.exports = {
  APP_ROOT,
  EXPO_CLI,
  EXPO_ENV,
  runCommand,
  runExpoExport,
  startDevServer,
  stopProcess,
  waitUntilServing,
};
