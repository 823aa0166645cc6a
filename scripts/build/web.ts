import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { exportApp } from './expo';
import { appFingerprint } from './fingerprint';

const FOLDER = resolve('dist/web');
const FINGERPRINT_FILE = 'dist/web.fingerprint';

/** Builds the web app, unless it is already built from the same sources. */
export async function buildWebApp(): Promise<void> {
  const fingerprint = appFingerprint();
  if (fingerprint === (await readFile(FINGERPRINT_FILE, 'utf8').catch(() => null))) return;

  await rm(FINGERPRINT_FILE, { force: true });
  await mkdir(FOLDER, { recursive: true });
  exportApp(['web'], FOLDER);
  await addTypeface();
  await addServiceWorker(fingerprint);
  await precompress();
  await writeFile(FINGERPRINT_FILE, fingerprint);
}

async function addTypeface(): Promise<void> {
  await build({
    stdin: {
      contents: [400, 700].map((weight) => `@import '@fontsource/noto-sans-jp/${weight}.css';`).join(''),
      loader: 'css',
      resolveDir: 'mobile',
    },
    outfile: `${FOLDER}/fonts/noto-sans-jp.css`,
    bundle: true,
    minify: true,
    // Every browser that runs the app reads WOFF2.
    loader: { '.woff2': 'file', '.woff': 'empty' },
  });
}

async function addServiceWorker(revision: string): Promise<void> {
  const named = await glob(['index.html', 'favicon.ico', 'fonts/*.css'], { cwd: FOLDER });
  const hashed = await glob(['_expo/**', 'assets/assets/**'], { cwd: FOLDER });
  const files = [...named.map((url) => ({ url, revision })), ...hashed.map((url) => ({ url, revision: null }))];
  await build({
    entryPoints: ['mobile/core/offline/service-worker.ts'],
    outdir: FOLDER,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

async function precompress(): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of await glob('**/*.{js,css,html}', { cwd: FOLDER, absolute: true })) {
    const content = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
    await writeFile(`${file}.gz`, await promisify(gzip)(content));
  }
}
