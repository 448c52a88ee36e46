/** What a shared picture or text says about itself, since it may be forwarded for days. */
export interface ShareSubject {
  /** The layer, place, storm or station. */
  title: string;
  /** Storm and bulletin number, or the figures that a text share should carry. */
  lines: string[];
  dataTimeMs: number | null;
  credit: string;
}
