// Precaches all of dist/, so that the web app reloads and installs with no network.
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 32 * 1024 * 1024;

async function generateServiceWorker() {
  const { count, warnings } = await generateSW({
    globDirectory: 'dist',
    swDest: 'dist/service-worker.js',
    // The defaults leave out files over 2 MiB and those under node_modules: the bundle and the fonts.
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // The query string holds the route.
    ignoreURLParametersMatching: [/.*/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`generateSW returned warnings: ${warnings.join(' ')}`);
  console.log(`The service worker precaches ${count} files.`);
}

void generateServiceWorker();
