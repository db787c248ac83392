// Playwright's web server: a fresh database, the API, the worker and a build of the preview.
import { build, preview } from 'vite';
import {
  API_PORT,
  DATABASE_URL,
  PREVIEW_PORT,
  checkPorts,
  checkServerPackages,
  createEnvironment,
  listServerCommands,
  prepareDatabase,
  startProcesses,
  waitForPorts,
} from './stack.mjs';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';
const env = createEnvironment({
  databaseUrl: databaseUrl.href,
  host: 'localhost',
});

checkServerPackages();
await checkPorts({ E2E_API_PORT: API_PORT, E2E_PREVIEW_PORT: PREVIEW_PORT });
// The flows create their own data. The screenshots show the demo data.
prepareDatabase(env, [
  '--reset',
  process.env.E2E_DEMO ? '--demo' : '--no-demo',
]);
startProcesses(listServerCommands({ env, listenAddress: '127.0.0.1' }), env);
process.env.API_URL = env.API_URL;
await build({ logLevel: 'error' });
await waitForPorts([API_PORT]);
await preview({
  logLevel: 'error',
  preview: { host: '127.0.0.1', port: PREVIEW_PORT, strictPort: true },
});
