import {join} from 'node:path';
import {ROOT} from './run.js';

/** Writes sw.js into a web build, listing that build's files. */
export async function writeServiceWorker(folder) {
  const {getManifest} = await import('workbox-build');
  const {build} = await import('esbuild');
  const {manifestEntries, warnings} = await getManifest({
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.woff2'],
    globIgnores: [],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: 5e6,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [join(ROOT, 'src/frontend/serviceWorker.js')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: {'self.__WB_MANIFEST': JSON.stringify(manifestEntries)},
  });
}
