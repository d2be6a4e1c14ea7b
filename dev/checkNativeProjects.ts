/**
 * Verifies, without a native toolchain, that every dependency with native code
 * is autolinked and passes codegen on both platforms.
 */
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: {name: string};
}

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, {platforms: Record<Platform, object | null>}>
  >;
}

function runReactNativeCommand(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(getPackageDirectory(packageName)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function findLinkingErrors(packageNames: string[]): string[] {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeCommand(['config']),
  );
  return packageNames.flatMap(packageName =>
    PLATFORMS.filter(
      platform => !config.dependencies[packageName]?.platforms[platform],
    ).map(platform => `${packageName} is not linked on ${platform}`),
  );
}

function getGeneratedHeaderPaths(packageName: string): string[] {
  const {codegenConfig} = readManifest(getPackageDirectory(packageName));
  if (!codegenConfig) {
    return [];
  }
  const {name} = codegenConfig;
  return [
    `android/app/build/generated/source/codegen/jni/${name}.h`,
    `build/generated/ios/ReactCodegen/${name}/${name}.h`,
  ];
}

function findCodegenErrors(packageNames: string[]): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'weftbook-codegen-'));
  try {
    runReactNativeCommand([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    return packageNames
      .flatMap(getGeneratedHeaderPaths)
      .filter(headerPath => !existsSync(path.join(outputDirectory, headerPath)))
      .map(headerPath => `codegen did not generate ${headerPath}`);
  } finally {
    rmSync(outputDirectory, {recursive: true, force: true});
  }
}

const {dependencies = {}} = readManifest(PROJECT_DIRECTORY);
const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasNativeCode(packageName),
);
const errors = [
  ...findLinkingErrors(nativePackageNames),
  ...findCodegenErrors(nativePackageNames),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `${nativePackageNames.length} native dependencies are linked on Android and iOS.`,
  );
}
