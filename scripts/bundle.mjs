// Builds and checks both release bundles, and checks that the phone's dev entry bundles.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage, runReactNative } from './stack.mjs';

const MAX_BYTECODE_MEGABYTES = 6;
const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const testLogins = JSON.parse(readFileSync('dev/testLogins.json', 'utf8'));
const DEV_MARKERS = [
  ...testLogins.map(({ email }) => email),
  '/dev/sign-in',
  '/dev/pushes',
];

function buildBundle({ entryFile, platform, outputDirectory }) {
  mkdirSync(outputDirectory, { recursive: true });
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  const options = {
    'entry-file': entryFile,
    platform,
    dev: 'false',
    // As in the native builds: Hermes compiles the unminified source.
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  runReactNative([
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
  return bundlePath;
}

/** Returns the bundle's modules from dev/, and the test logins and dev routes in its code. */
function findDevContent(bundlePath) {
  const code = readFileSync(bundlePath, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devDirectory = path.resolve('dev') + path.sep;
  return [
    ...sources.filter(source => path.resolve(source).startsWith(devDirectory)),
    ...DEV_MARKERS.filter(marker => code.includes(marker)),
  ];
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

function checkBytecodeSize(platform, bundlePath) {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${platform}: not measured; hermesc has no Linux Arm build.`);
    return;
  }
  const megabytes = statSync(compileBytecode(bundlePath)).size / 1e6;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode (limit ${MAX_BYTECODE_MEGABYTES} MB)`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    exitWithMessage(summary);
  }
  console.log(summary);
}

for (const platform of ['android', 'ios']) {
  const releasePath = buildBundle({
    entryFile: 'index.js',
    platform,
    outputDirectory: `build/${platform}`,
  });
  const devContent = findDevContent(releasePath);
  if (devContent.length > 0) {
    exitWithMessage(
      `${releasePath} holds dev content: ${devContent.join(', ')}`,
    );
  }
  checkBytecodeSize(platform, releasePath);

  const devPath = buildBundle({
    entryFile: 'dev/index.js',
    platform,
    outputDirectory: `build/${platform}-dev`,
  });
  // The dev entry is the positive control of the release check.
  if (!findDevContent(devPath).includes(path.resolve('dev/TestLogins.js'))) {
    exitWithMessage(`findDevContent missed dev/TestLogins.js in ${devPath}`);
  }
}
console.log('The release bundles hold no test login or stand-in.');
