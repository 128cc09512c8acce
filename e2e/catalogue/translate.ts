import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

// The app is a CommonJS workspace. Loading a translation module registers its namespace.
const APP_SOURCE = new URL('../../app/src/', import.meta.url);
const requireAppModule = createRequire(APP_SOURCE);
const { i18n } = requireAppModule('./core/i18n/i18n.ts');
for (const file of readdirSync(APP_SOURCE, { recursive: true, encoding: 'utf8' })) {
  if (/(features.*|common-)translations\.ts$/.test(file)) requireAppModule(`./${file}`);
}

/** Returns a pattern for names that start with the app's text for `key`, with any interpolated values. */
export function getLabelPattern(key: string, language: string) {
  const [namespace, path] = key.split(':');
  const text: string | undefined = i18n.getResource(language, namespace, path);
  if (text === undefined) throw new Error(`No translation has the key "${key}"`);
  const literals = text
    .split(/\{\{\w+\}\}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^|]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+')}`);
}
