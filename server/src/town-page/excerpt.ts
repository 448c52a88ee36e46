import type { TextRun } from '@tfm/core/warnings/mark-town';

/** At most `length` characters of a text, around its first mark, with an ellipsis at each cut. */
export const excerptOf = (runs: readonly TextRun[], length: number): TextRun[] => {
  const lengthOf = (some: readonly TextRun[]): number =>
    some.reduce((sum, { text }) => sum + text.length, 0);
  const total = lengthOf(runs);
  const markAt = lengthOf(
    runs.slice(
      0,
      Math.max(
        0,
        runs.findIndex(({ marked }) => marked),
      ),
    ),
  );
  const from = Math.max(0, Math.min(markAt - Math.floor(length / 3), total - length));
  const cut = { text: '…', marked: false };

  let start = 0;
  const kept = runs.flatMap(({ text, marked }) => {
    const part = text.slice(Math.max(0, from - start), Math.max(0, from + length - start));
    start += text.length;
    return part ? { text: part, marked } : [];
  });
  return [...(from > 0 ? [cut] : []), ...kept, ...(from + length < total ? [cut] : [])];
};
