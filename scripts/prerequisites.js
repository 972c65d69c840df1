const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');

// The default is the dev server's own.
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/hopline_dev';
const DEFAULT_POSTGRES_PORT = 5432;

async function isListening(host, port) {
  const socket = net.connect({ host, port });
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

/** Throws a one-line error that names whichever of Go and PostgreSQL is missing. */
async function checkPrerequisites() {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is missing: install it from https://go.dev/dl and put it on PATH.');
  }
  if (!URL.canParse(DATABASE_URL)) {
    throw new Error('DATABASE_URL is not a URL of the form postgres://USER@HOST:PORT/DATABASE.');
  }
  const url = new URL(DATABASE_URL);
  const port = url.port || DEFAULT_POSTGRES_PORT;
  // Without a host the URL names a Unix socket, and the server reports any failure itself.
  if (url.hostname && !(await isListening(url.hostname, port))) {
    throw new Error(
      `PostgreSQL is not running at ${url.hostname}:${port}: start it, or set DATABASE_URL.`,
    );
  }
}

async function checkPortIsFree(port, settingName) {
  if (await isListening('localhost', port)) {
    throw new Error(`Port ${port} is in use: stop what uses it, or set ${settingName}.`);
  }
}

module.exports = { checkPortIsFree, checkPrerequisites };
