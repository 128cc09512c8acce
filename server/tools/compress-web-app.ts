// Writes the Brotli and gzip variants that the server sends in place of the web app's scripts.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

const webDirectory = path.join(import.meta.dirname, '../../app/dist/web');

for (const name of await readdir(webDirectory, { recursive: true })) {
  if (!/\.(js|css)$/.test(name)) continue;
  const filePath = path.join(webDirectory, name);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, brotliCompressSync(content));
  await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
}
