/** A flat folder of the app's own. A file is whole or absent. Reading an absent file rejects. */
export interface Files {
  write(name: string, content: string | Uint8Array): Promise<void>;
  readText(name: string): Promise<string>;
  readBytes(name: string): Promise<Uint8Array>;
  /** An address from which an image or map overlay can load the file. */
  uriOf(name: string): Promise<string>;
  remove(name: string): Promise<void>;
  list(): Promise<{ name: string; bytes: number }[]>;
}
