import { buildSync } from 'esbuild';

// The renderer is forked by name from beside the bundle.
buildSync({
  entryPoints: { command: 'tools/command.ts', renderProcess: 'server/outdoor/renderProcess.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});
