// Bundles the app for Android and iOS and compiles each bundle with Hermes, as a release build would.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const HERMES_FOLDERS = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc',
);
const reactNative = path.join(ROOT, 'node_modules/react-native/cli.js');

const run = (command, args) =>
  execFileSync(command, args, {cwd: ROOT, stdio: 'inherit'});

for (const platform of ['android', 'ios']) {
  const bundle = path.join(ROOT, 'dist', platform, 'index.bundle');
  fs.mkdirSync(path.dirname(bundle), {recursive: true});
  run(process.execPath, [
    reactNative,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
  ]);
  run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  console.log(
    `${platform}: ${(fs.statSync(`${bundle}.hbc`).size / 1e6).toFixed(
      1,
    )} MB of Hermes bytecode`,
  );
}
