/** Exports the iOS and Android bundles, and fails if the release holds anything that it must not. */
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const EXPORT_DIRECTORY = path.join(PROJECT_ROOT, 'build/release');
const PLATE_DIRECTORY = path.join(PROJECT_ROOT, 'src/assets/plates');
const PHONE_PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
      ios: { infoPlist: Record<string, unknown> };
    };
  };
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function findBundleProblems(platform: string): string[] {
  const metadata = readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, 'metadata.json'))
    .fileMetadata[platform];
  if (!metadata) return [`The export has no ${platform} bundle`];

  const { sources } = readJson<{ sources: string[] }>(
    path.join(EXPORT_DIRECTORY, `${metadata.bundle}.map`),
  );
  const problems = sources
    .filter((source) => /^\/?(dev|test)\//.test(source))
    .map((source) => `The ${platform} bundle holds ${source}`);
  if (!sources.includes('/src/App.tsx'))
    problems.push(`The ${platform} source map lacks /src/App.tsx`);

  const assets = metadata.assets.map((asset) =>
    readFileSync(path.join(EXPORT_DIRECTORY, asset.path)),
  );
  for (const fileName of readdirSync(PLATE_DIRECTORY).filter((name) => name.endsWith('.png'))) {
    const image = readFileSync(path.join(PLATE_DIRECTORY, fileName));
    if (!assets.some((asset) => asset.equals(image)))
      problems.push(`The ${platform} export lacks ${fileName}`);
  }
  return problems;
}

/** Gradle merges these into the app's manifest, after the config plugins have run. */
function listLibraryPermissions(): string[] {
  const { packages } = readJson<{ packages: Record<string, unknown> }>(
    path.join(PROJECT_ROOT, 'package-lock.json'),
  );
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
    )
    .map((element) => /android:name="([^"]+)"/.exec(element)?.[1] ?? element);
}

function findPermissionProblems(): string[] {
  const output = runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' });
  const { android, ios } = (JSON.parse(String(output)) as IntrospectedConfig)._internal.modResults;
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const keptPermissions = [
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ].filter((name) => !blockedNames.includes(name));
  const usageStrings = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...keptPermissions.map((name) => `The Android manifest keeps ${name}`),
    ...usageStrings.map((key) => `Info.plist has ${key}`),
  ];
}

const platformOptions = PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platformOptions, '--source-maps', '--output-dir', EXPORT_DIRECTORY], {
  stdio: 'pipe',
});

const problems = [...PHONE_PLATFORMS.flatMap(findBundleProblems), ...findPermissionProblems()];
console.log(
  problems.join('\n') ||
    'The iOS and Android exports hold only the app, and ask for no permission.',
);
if (problems.length > 0) process.exitCode = 1;
