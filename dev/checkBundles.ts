// Builds both release bundles, compiles them with Hermes, and fails if either holds development code.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'].map(
  directory => path.resolve(directory) + path.sep,
);
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleOptions = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...bundleOptions],
    {stdio: 'inherit'},
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const forbiddenSource = sources.find(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (forbiddenSource) {
    throw new Error(
      `the ${platform} bundle must not contain ${forbiddenSource}`,
    );
  }
  execFileSync(
    HERMES_COMPILER,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkBundle('android');
checkBundle('ios');
