// Starts the dev server and Metro, and stops both when either ends or on Ctrl-C.
const { spawn } = require('node:child_process');
const os = require('node:os');
const { parseArgs } = require('node:util');
const {
  APP_ROOT,
  EXPO_CLI,
  EXPO_ENV,
  startDevServer,
  stopProcess,
  waitUntilServing,
} = require('./processes');
const { checkPortIsFree, checkPrerequisites } = require('./prerequisites');

const PORT = process.env.PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';

function findLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('dev:phone needs a local network, but no interface has an IPv4 address.');
  }
  return lanInterface.address;
}

function startMetro({ isForPhone, apiUrl }) {
  const target = isForPhone ? ['--dev-client', '--lan'] : ['dev', '--localhost'];
  return spawn(process.execPath, [EXPO_CLI, 'start', ...target, '--port', METRO_PORT], {
    cwd: APP_ROOT,
    env: { ...EXPO_ENV, APP_ENV: 'development', EXPO_PUBLIC_API_URL: apiUrl },
    // Only the phone needs Expo's terminal interface, for the QR code.
    stdio: [isForPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
}

function describeNextStep({ isForPhone, apiUrl }) {
  return isForPhone
    ? `Scan the QR code with a development build on this network. The API is at ${apiUrl}.`
    : `Open http://localhost:${METRO_PORT}/phone.html. "Dev panel" at its top has the test logins.`;
}

async function runDev() {
  const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const apiUrl =
    process.env.PUBLIC_URL ?? `http://${isForPhone ? findLanAddress() : '127.0.0.1'}:${PORT}`;
  await checkPrerequisites();
  await checkPortIsFree(PORT, 'PORT');
  await checkPortIsFree(METRO_PORT, 'METRO_PORT');

  const children = [];
  let isStopping = false;
  async function stopAll(exitCode) {
    if (isStopping) return;
    isStopping = true;
    await Promise.all(children.map(stopProcess));
    process.exit(exitCode);
  }
  function supervise(child) {
    children.push(child);
    child.once('exit', (exitCode) => stopAll(exitCode ?? 0));
    return child;
  }
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => stopAll(0)));

  const env = { PORT, PUBLIC_URL: apiUrl, HOST: isForPhone ? '0.0.0.0' : '127.0.0.1' };
  console.log('Building the server…');
  const server = supervise(startDevServer({ env, output: 'inherit' }));
  await waitUntilServing(`http://127.0.0.1:${PORT}/healthz`, server);
  const metro = supervise(startMetro({ isForPhone, apiUrl }));
  await waitUntilServing(`http://localhost:${METRO_PORT}/status`, metro);
  console.log(`\nHopline is running. ${describeNextStep({ isForPhone, apiUrl })}\n`);
}

runDev().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
