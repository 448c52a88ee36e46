declare module 'bzip2-wasm' {
  export default class Bzip2 {
    init(): Promise<void>;
    compress(bytes: Uint8Array, level: number, maxBytes: number): Uint8Array;
    decompress(bytes: Uint8Array, maxBytes: number): Uint8Array;
  }
}
