import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/main.ts', 'src/operator.ts', 'src/adapters/pdfkit-renderer.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // Workspace packages are TypeScript source, so they are the only dependencies to be bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@stylist/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
});
