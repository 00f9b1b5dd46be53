// Import this file before zip.js is used.
import './polyfills';
import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';

// Hermes has no workers. Each chunk is one call to the device, so the default of 64 KB makes large files slow.
configure({ useWebWorkers: false, chunkSize: 512 * 1024 });
