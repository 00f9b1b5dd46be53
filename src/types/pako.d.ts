// pako ships no types. The PDF writers compress with it because @libpdf/core already loads it.
declare module 'pako' {
  export function deflate(bytes: Uint8Array, options: { level: number }): Uint8Array;
}
