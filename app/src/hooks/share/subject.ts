import type { Dating } from '@tfm/core/freshness';
import type { LayerDef } from '@tfm/core/schemas/layers';

/** What a shared picture or text says about itself, since it may be forwarded for days. */
export interface ShareSubject {
  /** The layer, place, cyclone or station. */
  title: string;
  /** Cyclone and bulletin number, or the figures that a text share should carry. */
  lines: string[];
  dataTimeMs: number | null;
  /** With it, a share of stale data says so. */
  dating?: Dating | null;
  credit: string;
}

/** A map's own picture has none of the labels that lie over it, so the card adds them. */
export interface MapSnapshot {
  /** Null where capturing the view catches the map too. */
  uri: string | null;
  legend?: LayerDef;
  /** Dates a picture whose time is not the subject's. */
  label?: string;
}
