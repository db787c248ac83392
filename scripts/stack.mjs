// The processes that `npm run dev` and the end-to-end flows have in common.
import concurrently from 'concurrently';
import getPort from 'get-port';
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import waitOn from 'wait-on';
import which from 'which';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgresql://postgres@localhost:5432/kickslot_dev';
export const API_PORT = Number(process.env.API_PORT ?? 8000);
// The local OpenID provider. The port is fixed so that `npm run android` can forward it.
export const OIDC_PORT = Number(process.env.OIDC_PORT ?? API_PORT + 400);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function runServerCommand(commandArguments, options) {
  return spawnSync('poetry', ['-C', 'server', 'run', ...commandArguments], {
    stdio: 'inherit',
    ...options,
  });
}

/** Runs React Native's command line, and exits if it fails. */
export function runReactNative(commandArguments) {
  const { status } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...commandArguments],
    { stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(1);
  }
}

/** Builds and starts the app against the Metro server of `npm run dev`. */
export function runReactNativeBuild(command) {
  const metroOptions = ['--no-packager', '--port', String(METRO_PORT)];
  runReactNative([command, ...metroOptions, ...process.argv.slice(2)]);
}

export function checkServerPackages() {
  if (!which.sync('poetry', { nothrow: true })) {
    exitWithMessage('Install Poetry 2, then run: poetry -C server install');
  }
  const importCheck = ['python', '-c', 'import fastapi, standardwebhooks'];
  if (runServerCommand(importCheck, { stdio: 'ignore' }).status !== 0) {
    exitWithMessage("Install the server's packages: poetry -C server install");
  }
}

/** @param {Record<string, number>} portsByVariable */
export async function checkPorts(portsByVariable) {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if ((await getPort({ port })) !== port) {
      exitWithMessage(`Port ${port} is in use. Free it, or set ${variable}.`);
    }
  }
}

export function createEnvironment({ databaseUrl, host }) {
  const apiUrl = `http://${host}:${API_PORT}`;
  return {
    ...process.env,
    API_URL: apiUrl,
    PUBLIC_URL: apiUrl,
    OIDC_PORT: String(OIDC_PORT),
    DATABASE_URL: databaseUrl,
    REDIS_NAMESPACE: new URL(databaseUrl).pathname.slice(1),
  };
}

export function prepareDatabase(env, prepareArguments = []) {
  const command = ['python', '-m', 'dev.prepare', ...prepareArguments];
  if (runServerCommand(command, { env }).status !== 0) {
    process.exit(1);
  }
}

export function listServerCommands({ env, listenAddress, apiOptions = '' }) {
  mkdirSync('build', { recursive: true });
  const schedulePath = `../build/${env.REDIS_NAMESPACE}-beat`;
  return [
    {
      name: 'api',
      command: `poetry -C server run uvicorn --factory dev.app:create_dev_app --host ${listenAddress} --port ${API_PORT} --ws-max-size 16384 --log-level warning ${apiOptions}`,
    },
    {
      name: 'worker',
      command: `poetry -C server run celery --quiet --app dev.worker worker --beat --schedule ${schedulePath} --pool threads --concurrency 4 --without-mingle --without-gossip`,
    },
  ];
}

/** Runs `commands` until one exits or a signal arrives, then stops them all. */
export function startProcesses(commands, env) {
  const { result } = concurrently(
    commands.map(command => ({ ...command, env })),
    { killOthersOn: ['failure', 'success'], killTimeout: 5000 },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

export function waitForPorts(ports) {
  const resources = ports.map(port => `tcp:127.0.0.1:${port}`);
  return waitOn({ resources, timeout: 300000 });
}
