// The document libraries need these globals, which Hermes or Expo lack. Import this file before any of them.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
// The helpers that pdf.js calls. Metro mistakes a module in the full set, `iterator.zip`, for an asset.
import 'core-js/es/iterator/every';
import 'core-js/es/iterator/filter';
import 'core-js/es/iterator/find';
import 'core-js/es/iterator/for-each';
import 'core-js/es/iterator/map';
import 'core-js/es/iterator/some';
import 'core-js/es/iterator/to-array';

// Expo's decoder reads UTF-8 only, and Node 20's loses the Windows-1252 quotation marks.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

// pdf.js passes null options, on which Expo's implementation throws and the document never loads.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);

// The PDF writer uses the registry only to prune a cache, so one that never calls back is safe.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';
  register() {}
  unregister() {
    return false;
  }
};
