// Runs every step of the two phone builds that needs no SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const DEV_ENTRY = 'dev/phone/index.js';
const ANDROID_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET'];
// The same compilers that Gradle and Xcode call.
const HERMESC_FOLDER = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
}[`${process.platform}-${process.arch}`];

const scratch = await mkdtemp(path.join(tmpdir(), 'gablewise-native-'));

const run = (command, args) =>
  promisify(execFile)(command, args, { cwd: ROOT, maxBuffer: Infinity });
const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const permissionsIn = folder => {
  const manifest = path.join(folder, 'src/main/AndroidManifest.xml');
  const xml = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*?\.(\w+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }),
  );
};

const checkLinking = async () => {
  const { dependencies } = JSON.parse((await reactNative('config')).stdout);
  const libraries = Object.values(dependencies);
  for (const { name, platforms } of libraries) {
    assert(
      platforms.android && platforms.ios,
      `${name} links on one phone only`,
    );
  }
  await reactNative('codegen', `--outputPath=${scratch}`);
  console.log(`${libraries.length} libraries link, and codegen passes`);

  // The app's manifest comes last, so that it overrules the libraries'.
  const merged = new Map(
    libraries
      .map(({ platforms }) => platforms.android.sourceDir)
      .concat(path.join(ROOT, 'android/app'))
      .flatMap(permissionsIn)
      .map(({ name, removed }) => [name, removed]),
  );
  const asked = [...merged.keys()].filter(name => !merged.get(name)).sort();
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  console.log(`android: asks for ${asked.join(', ')}`);
};

const bundle = async (platform, entry, name) => {
  const file = path.join(scratch, name);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  return file;
};

const checkRelease = async platform => {
  const file = await bundle(platform, 'index.js', `${platform}.js`);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const strays = sources
    .map(source => path.relative(ROOT, source))
    .filter(source => /^(dev|test|bench)[\\/]/.test(source));
  assert(
    strays.length === 0,
    `The ${platform} release holds ${strays.join(', ')}`,
  );
  console.log(
    `${platform}: ${sources.length} modules, none from dev/ or test/`,
  );

  if (!HERMESC_FOLDER) {
    console.log(
      `${platform}: not compiled, as hermesc has no build for this machine`,
    );
    return;
  }
  await run(
    path.join(
      ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_FOLDER,
      'hermesc',
    ),
    ['-w', '-O', '-emit-binary', '-out', `${file}.hbc`, file],
  );
  console.log(`${platform}: compiles to Hermes bytecode`);
};

const checkDevEntry = async () => {
  await bundle('android', DEV_ENTRY, 'dev.js');
  console.log(`${DEV_ENTRY} bundles`);
};

const results = await Promise.allSettled([
  checkLinking(),
  checkRelease('ios'),
  // Second, so that Metro has nearly all its modules cached.
  checkRelease('android').then(checkDevEntry),
]);
await rm(scratch, { recursive: true });
for (const { reason } of results.filter(
  ({ status }) => status === 'rejected',
)) {
  console.error(reason.message, reason.stdout ?? '');
  process.exitCode = 1;
}
