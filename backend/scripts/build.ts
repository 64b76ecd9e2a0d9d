import { buildSync } from 'esbuild'
import { dependencies } from '../package.json'

buildSync({
  entryPoints: ['src/index.ts'],
  outfile: 'dist/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== '@teledial/domain'),
})
