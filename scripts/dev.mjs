import { readFileSync, writeFileSync } from 'node:fs';
import {
  API_PORT,
  DATABASE_URL,
  METRO_PORT,
  OIDC_PORT,
  PREVIEW_PORT,
  checkPorts,
  checkServerPackages,
  createEnvironment,
  listServerCommands,
  prepareDatabase,
  startProcesses,
  waitForPorts,
} from './stack.mjs';

// This computer's network address. When set, a phone on the network can reach the servers.
const { DEV_HOST } = process.env;

const listenAddress = DEV_HOST ? '0.0.0.0' : '127.0.0.1';
const host = DEV_HOST ?? 'localhost';
const env = createEnvironment({ databaseUrl: DATABASE_URL, host });

checkServerPackages();
await checkPorts({ API_PORT, METRO_PORT, OIDC_PORT, PREVIEW_PORT });
console.log('Preparing the database…');
prepareDatabase(env, process.argv.slice(2));
// dev/index.js reads the API's address from this file.
writeFileSync('dev/server.local.json', `{ "apiUrl": "${env.API_URL}" }\n`);
startProcesses(
  [
    ...listServerCommands({ env, listenAddress, apiOptions: '--reload' }),
    {
      name: 'metro',
      command: `react-native start --host ${listenAddress} --port ${METRO_PORT} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
    },
  ],
  env,
);
await waitForPorts([API_PORT, METRO_PORT, PREVIEW_PORT]);

const testLogins = JSON.parse(readFileSync('dev/testLogins.json', 'utf8'));
console.log(`
Kickslot is running. Ctrl-C stops it.

  Browser preview  http://localhost:${PREVIEW_PORT}
  API              ${env.API_URL}
  Metro            http://${host}:${METRO_PORT}
  Sent emails      ${env.API_URL}/dev/emails
  Back-office      ${env.API_URL}/admin (admin@kickslot.test; the code is in the sent emails)

Test logins (one tap on the sign-in screen):
${testLogins.map(({ email, label }) => `  ${email.padEnd(22)} ${label}`).join('\n')}
`);
