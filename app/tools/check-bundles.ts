// Exports the app for iOS, Android and the web, and fails if the source map of any production
// bundle lists a file that is not product code. The server must have been built already.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runExpoForStore } from './expo-cli';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app/dist/bundle-check');
const SCRIPT_DIRECTORY = path.join(EXPORT_DIRECTORY, '_expo/static/js');

const APP_SOURCE = /^(app\/index\.ts$|app\/src\/|domain\/src\/)/;
const SERVER_SOURCE = /^(server|domain)\/src\//;
const TEST_SOURCE = /\.(test|spec)\./;
const TEST_LIBRARY = /node_modules\/(@jest|@playwright|@testing-library|@?vitest|fast-check)\//;
const METRO_GENERATED_SOURCE = /^(\0|__prelude__$)/;

interface Target {
  directory: string;
  /** `.hbc` is Hermes bytecode. */
  extension: '.hbc' | '.js';
  /** The repository directory to which the paths in a source map are relative. */
  sourceRoot: string;
  productSource: RegExp;
}

const APP_TARGET = { sourceRoot: '.', productSource: APP_SOURCE };
const TARGETS: Record<string, Target> = {
  iOS: { ...APP_TARGET, directory: path.join(SCRIPT_DIRECTORY, 'ios'), extension: '.hbc' },
  Android: { ...APP_TARGET, directory: path.join(SCRIPT_DIRECTORY, 'android'), extension: '.hbc' },
  Web: { ...APP_TARGET, directory: path.join(SCRIPT_DIRECTORY, 'web'), extension: '.js' },
  Server: {
    directory: path.join(REPOSITORY_DIRECTORY, 'server/dist'),
    extension: '.js',
    sourceRoot: 'server/dist',
    productSource: SERVER_SOURCE,
  },
};

function readSourcePaths(bundlePath: string, sourceRoot: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources
    .filter((source) => !METRO_GENERATED_SOURCE.test(source))
    .map((source) => path.posix.join(sourceRoot, source));
}

function isAllowedSource(sourcePath: string, productSource: RegExp): boolean {
  if (sourcePath.includes('node_modules/')) return !TEST_LIBRARY.test(sourcePath);
  return productSource.test(sourcePath) && !TEST_SOURCE.test(sourcePath);
}

function checkTarget(
  name: string,
  { directory, extension, sourceRoot, productSource }: Target,
): void {
  const bundlePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
  const sourcePaths = bundlePaths.flatMap((bundlePath) => readSourcePaths(bundlePath, sourceRoot));

  assert.ok(
    sourcePaths.some((sourcePath) => productSource.test(sourcePath)),
    `${name}: no ${extension} bundle in ${directory} lists a product source file`,
  );
  const forbiddenPaths = sourcePaths.filter((source) => !isAllowedSource(source, productSource));
  assert.deepEqual(forbiddenPaths, [], `${name}: the bundle contains ${forbiddenPaths.join(', ')}`);

  const byteCount = bundlePaths.reduce((sum, bundlePath) => sum + statSync(bundlePath).size, 0);
  console.log(`${name}: ${sourcePaths.length} modules, ${(byteCount / 1e6).toFixed(1)} MB`);
}

runExpoForStore(['export', '--platform', 'all', '--source-maps', '--output-dir', EXPORT_DIRECTORY]);
for (const [name, target] of Object.entries(TARGETS)) checkTarget(name, target);
