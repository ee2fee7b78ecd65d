// Everything about the phone apps that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {devDependencies} from '../package.json';

type Platform = 'android' | 'ios';
type Linked = {
  dependencies: Record<string, {platforms: Partial<Record<Platform, object>>}>;
};
type ExpoLinked = {modules: {packageName: string}[]};

const output = '.cache/native';
const read = (file: string) => readFileSync(file, 'utf8');
const inPackage = (name: string, file: string) =>
  path.join('node_modules', name, file);

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
    },
  });
const node = (...args: string[]) => run(process.execPath, ...args);

/** Gives the names of the packages that the platform's build will compile. */
function checkAutolinking(platform: Platform) {
  const ask = (command: string): unknown =>
    JSON.parse(
      node(
        inPackage('expo', 'bin/autolinking'),
        command,
        '--json',
        '--platform',
        platform,
      ),
    );
  const linked = [
    ...Object.entries((ask('react-native-config') as Linked).dependencies)
      .filter(([, {platforms}]) => platforms[platform])
      .map(([name]) => name),
    ...(ask('resolve') as ExpoLinked).modules.map(
      ({packageName}) => packageName,
    ),
  ];
  const unlinked = Object.keys(devDependencies).filter(
    name =>
      existsSync(inPackage(name, 'android/build.gradle')) &&
      !linked.includes(name),
  );
  assert.deepEqual(
    unlinked,
    [],
    `Native packages that ${platform} would not link`,
  );
  return [...new Set(linked)];
}

function checkCodegen(platform: Platform, linked: string[]) {
  const folder = `${output}/${platform}/codegen`;
  node(
    inPackage('react-native', 'scripts/generate-codegen-artifacts.js'),
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    folder,
  );
  const generated = readdirSync(folder, {recursive: true}).join('\n');
  const specs = linked.flatMap(name => {
    const {codegenConfig} = JSON.parse(read(inPackage(name, 'package.json')));
    return codegenConfig?.name ?? [];
  }) as string[];
  const missing = specs.filter(spec => !generated.includes(spec));
  assert.deepEqual(missing, [], `Specifications that got no ${platform} code`);
  return specs;
}

/** Bundles as Gradle and Xcode do, and gives the size of the Hermes bytecode. */
function checkBundle(platform: Platform) {
  const bundle = `${output}/${platform}/index.js`;
  node(
    inPackage('expo', 'bin/cli'),
    'export:embed',
    ...[
      '--platform',
      platform,
      '--entry-file',
      'index.js',
      '--dev',
      'false',
      '--max-workers',
      '2',
    ],
    ...[
      '--bundle-output',
      bundle,
      '--assets-dest',
      `${output}/${platform}/assets`,
    ],
  );
  const host =
    {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform as string] ??
    'linux64-bin';
  run(
    inPackage('hermes-compiler', `hermesc/${host}/hermesc`),
    '-emit-binary',
    '-w',
    '-out',
    `${bundle}.hbc`,
    bundle,
  );
  return statSync(`${bundle}.hbc`).size;
}

/** A library cannot add a permission unnoticed: the app's manifest keeps or removes each one. */
function checkPermissions(linked: string[]) {
  const permissionsIn = (manifest: string) =>
    existsSync(manifest)
      ? (read(manifest).match(/android\.permission\.\w+/g) ?? [])
      : [];
  const decided: string[] = permissionsIn(
    'android/app/src/main/AndroidManifest.xml',
  );
  const undecided = linked
    .flatMap(name =>
      permissionsIn(inPackage(name, 'android/src/main/AndroidManifest.xml')),
    )
    .filter(permission => !decided.includes(permission));
  assert.deepEqual(
    undecided,
    [],
    'Permissions that AndroidManifest.xml does not mention',
  );
}

rmSync(output, {recursive: true, force: true});
for (const platform of ['android', 'ios'] as const) {
  const linked = checkAutolinking(platform);
  const specs = checkCodegen(platform, linked);
  if (platform === 'android') {
    checkPermissions(linked);
  }
  const megabytes = (checkBundle(platform) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${linked.length} packages linked, ${specs.length} specifications generated, ${megabytes} MB of Hermes bytecode`,
  );
}
