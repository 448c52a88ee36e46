import type { Place } from './gazetteer';

/** Enough to name every town in the country five times over. */
const ALLOWED = 40_000;
const PER_NAME = 4;
/** A word that is not spelt as any name is compared with hundreds of them. */
const PER_UNKNOWN_WORD = 80;

/** The work left for one message. Matching runs on the thread that answers requests. */
export class Effort {
  private left = ALLOWED;

  get isSpent(): boolean {
    return this.left <= 0;
  }

  spendOnName(place: Place | undefined): void {
    this.left -= Math.max(PER_NAME, place?.towns.length ?? 0);
  }

  spendOnUnknown(words: readonly string[]): void {
    this.left -= words.length * PER_UNKNOWN_WORD;
  }
}
