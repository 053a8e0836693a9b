// Builds the browser app into dist/web, unless it is newer than all its sources.
const {hash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const ROOT = path.join(__dirname, '..');
const OUT = path.join(ROOT, 'dist/web');
const SOURCES = [
  'assets',
  'rules',
  'src',
  'web',
  'index.js',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

const newestChange = file => {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  const inside = stats?.isDirectory() ? fs.readdirSync(file) : [];
  return Math.max(
    stats?.mtimeMs ?? 0,
    ...inside.map(name => newestChange(path.join(file, name))),
  );
};

// Gives the code by file name. Metro writes one `__d(factory, id, dependencies)` call for each module.
const bundle = async () => {
  const Metro = require('metro');
  const config = await Metro.loadConfig({cwd: ROOT});
  const ids = new Map();
  const serializer = {
    ...config.serializer,
    createModuleIdFactory: () => file =>
      ids.get(file) ?? ids.set(file, ids.size).get(file),
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
    customSerializer: null,
  };
  const {code} = await Metro.runBuild(
    {...config, serializer, reporter: {update() {}}},
    {entry: 'web/index.js', platform: 'web', dev: false, minify: true},
  );
  const files = [...ids.keys()];
  const scripts = {'app.js': 'var global = globalThis;\n', 'sentry.js': ''};
  for (const part of code.split(/^(?=__[dr]\()/m)) {
    const id = /,(\d+),\[[^[\]]*\]\);\s*$/.exec(part.slice(-5000))?.[1];
    scripts[files[id]?.includes('@sentry') ? 'sentry.js' : 'app.js'] += part;
  }
  return scripts;
};

// Gives the file's name, which holds its content's hash so that browsers can keep it for good.
const writeAsset = (name, content) => {
  const hashed = name.replace('.', `.${hash('sha256', content).slice(0, 10)}.`);
  const file = path.join(OUT, 'assets', hashed);
  fs.writeFileSync(file, content);
  fs.writeFileSync(`${file}.gz`, zlib.gzipSync(content));
  const params = {[zlib.constants.BROTLI_PARAM_QUALITY]: 9};
  fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(content, {params}));
  return hashed;
};

const build = async () => {
  console.error('Building the browser app…');
  const scripts = await bundle();
  const contentOf = name =>
    scripts[name] ??
    fs.readFileSync(
      path.join(ROOT, name.endsWith('.ttf') ? 'assets/fonts' : 'assets', name),
    );
  fs.rmSync(OUT, {recursive: true, force: true});
  fs.mkdirSync(path.join(OUT, 'assets'), {recursive: true});
  fs.copyFileSync(
    path.join(ROOT, 'assets/Roboto-LICENSE.txt'),
    path.join(OUT, 'assets/Roboto-LICENSE.txt'),
  );
  const html = fs
    .readFileSync(path.join(ROOT, 'web/index.html'), 'utf8')
    .replace(/(?<=\/app\/assets\/)[\w.-]+/g, name =>
      writeAsset(name, contentOf(name)),
    );
  fs.writeFileSync(path.join(OUT, 'index.html'), html);
};

const isStale =
  newestChange(path.join(OUT, 'index.html')) <
  Math.max(...SOURCES.map(name => newestChange(path.join(ROOT, name))));

// `npm install --omit=dev`, as on a probe's host, has no bundler and needs no app.
if (isStale && fs.existsSync(path.join(ROOT, 'node_modules/metro'))) {
  build().catch(error => {
    console.error(error);
    process.exit(1);
  });
}
