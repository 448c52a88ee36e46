import type { Warning } from '../schemas/warnings';
import { isKnownProduct, PRODUCT_IDS } from './products';
import { rankOf } from './severity';

type Ranked = Pick<Warning, 'severity' | 'product' | 'signal' | 'phase'>;

const rowOf = ({ product }: Ranked): number =>
  isKnownProduct(product) ? PRODUCT_IDS.indexOf(product) : PRODUCT_IDS.length;

/** Sorts warnings, worst first. */
export const worstFirst = (a: Ranked, b: Ranked): number =>
  rankOf(b.severity) - rankOf(a.severity) ||
  rowOf(a) - rowOf(b) ||
  (b.signal ?? 0) - (a.signal ?? 0) ||
  Number(b.phase === 'occurring') - Number(a.phase === 'occurring');
