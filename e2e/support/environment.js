const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const { checkPrerequisites } = require('../../scripts/prerequisites');
const {
  APP_ROOT,
  runExpoExport,
  startDevServer,
  stopProcess,
  waitUntilServing,
} = require('../../scripts/processes');

const OUTPUT_DIRECTORY = path.join(APP_ROOT, 'e2e', 'output');
const EXPORT_DIRECTORY = path.join(APP_ROOT, 'dev', 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = http.createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
}

/** Serves the export. A path that names no file gets index.html, as a deep link needs. */
function serveExport(request, response) {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(request.url, 'http://localhost').pathname);
  const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
  const servedPath = isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(servedPath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  fs.createReadStream(servedPath).pipe(response);
}

async function startApp() {
  runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, './dev']);
  const server = http.createServer(serveExport);
  return { url: `http://localhost:${await listen(server)}`, stop: () => server.close() };
}

/** Starts the dev server on a database of its own, beside the one that DATABASE_URL names. */
async function startApi() {
  await checkPrerequisites();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const logPath = path.join(OUTPUT_DIRECTORY, `server-${port}.log`);
  const server = startDevServer({
    env: { PORT: port, PUBLIC_URL: url, TEMPORARY_DATABASE: true },
    output: fs.openSync(logPath, 'w'),
  });
  await waitUntilServing(`${url}/healthz`, server).catch((error) => {
    throw new Error(`${error.message}\n${fs.readFileSync(logPath, 'utf8')}`);
  });
  return { url, stop: () => stopProcess(server) };
}

/**
 * Calls `run` with E2E_APP_URL and E2E_API_URL set. Each of the two that is not set already gets a
 * new server, which is stopped afterwards.
 */
async function runWithServers(run) {
  const servers = [];
  try {
    for (const [name, start] of [
      ['E2E_API_URL', startApi],
      ['E2E_APP_URL', startApp],
    ]) {
      if (!process.env[name]) {
        servers.push(await start());
        process.env[name] = servers.at(-1).url;
      }
    }
    return await run();
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
  }
}

module.exports = { OUTPUT_DIRECTORY, runWithServers, startApi };
