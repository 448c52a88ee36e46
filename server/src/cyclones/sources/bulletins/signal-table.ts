import type { WindSignal } from '@tfm/core/schemas/cyclones';

import {
  joinLines,
  linesOf,
  middleOf,
  type PdfLine,
  type PdfRun,
} from '../../../formats/pdf/lines';
import { isBlankArea } from './facts';

const ISLAND_GROUPS = ['Luzon', 'Visayas', 'Mindanao'];
const HEADER_ROW = /^.{0,20}Luzon\s*Visayas\s*Mindanao$/i;
const FOOTNOTE = /^(Warning lead|Range of wind|Potential impact)/i;
const NO_SIGNAL = /\bno\s(?!\d).{0,40}\b(signals?|TCWS)\b|\b(lifted|none)\b/i;
/** What is left of a table that could not be made out. A cell or a note in it can say "none". */
const TABLE_REMAINS = /Wind\s*threat|Potential\s*impact|winds\s*prevailing/i;
/** In points. */
const CELL_PADDING = 5.4;
const USUAL_LABEL_WIDTH = 64;
/** Headings in neighbouring columns are at least this many type sizes apart. */
const HEADING_GAP = 1;

/**
 * Where each island group's column begins. Widths change from page to page and no rule is read, but
 * headings are centred, so each edge mirrors the one before it.
 */
const columnEdges = (header: PdfLine, below: PdfLine[], pageMargin: number): number[] | null => {
  const headings = linesOf(header.runs, HEADING_GAP);
  const [luzon, visayas] = ISLAND_GROUPS.map((group) =>
    headings.find(({ text }) => text.toLowerCase().startsWith(group.toLowerCase())),
  );
  if (!luzon || !visayas) return null;
  const footnote = below.find(({ text, page }) => page === header.page && FOOTNOTE.test(text));
  const [label] = headings.filter(({ x }) => x < luzon.x);
  const mirrored = label ? 2 * middleOf(label) - pageMargin : pageMargin + USUAL_LABEL_WIDTH;
  const indented =
    footnote && footnote.x > pageMargin + USUAL_LABEL_WIDTH / 2 && footnote.x < luzon.x;
  const first = indented ? footnote.x - CELL_PADDING : mirrored;
  const second = 2 * middleOf(luzon) - first;
  return [first, second, 2 * middleOf(visayas) - second];
};

interface Level {
  level: number;
  /** One for each island group, and a last for text set across them. */
  cells: PdfRun[][];
}

const toSignal = ({ level, cells }: Level): WindSignal => ({
  level,
  areas: cells
    .map((runs, column) => ({
      islandGroup: ISLAND_GROUPS[column] ?? null,
      text: joinLines(linesOf(runs).filter(({ text }) => !isBlankArea(text))),
    }))
    .filter(({ text }) => text !== ''),
});

/**
 * The signal table, from the lines under its heading. Only the table counts: the prose also names
 * signals that are not in force. Null where it cannot be made out.
 */
export const readSignalTable = (lines: PdfLine[], pageMargin: number): WindSignal[] | null => {
  const levels: Level[] = [];
  let edges: number[] | null = null;
  let inAreas = false;
  let reached = { page: 0, column: 0 };

  for (const [index, line] of lines.entries()) {
    if (HEADER_ROW.test(line.text)) {
      edges = columnEdges(line, lines.slice(index), pageMargin);
      continue;
    }
    if (!edges) continue;
    const [labelsEnd] = edges;
    const label = linesOf(line.runs.filter((run) => middleOf(run) < labelsEnd))[0]?.text ?? '';
    const level = Number(/^(?:TCWS|Signal)?\s*(?:#|No\.?)?\s*([1-5])$/i.exec(label)?.[1]);
    if (level) {
      // A row that runs over a page repeats its number.
      if (levels.at(-1)?.level !== level) levels.push({ level, cells: [[], [], [], []] });
      inAreas = true;
      reached = { page: line.page, column: 0 };
    }
    const runs = line.runs.filter((run) => middleOf(run) >= labelsEnd);
    // The highest signal comes first, so the rest must not be given without it.
    if (levels.length === 0 && runs.some(({ text }) => !isBlankArea(text))) break;
    if (FOOTNOTE.test(linesOf(runs)[0]?.text ?? '')) inAreas = false;
    if (!inAreas) continue;
    for (const run of runs) {
      if (run.page !== reached.page) reached = { page: run.page, column: 0 };
      // Cells come from left to right, so text that goes back is in a row of its own.
      const column = edges.findLastIndex((edge) => middleOf(run) >= edge);
      reached.column = column < reached.column ? ISLAND_GROUPS.length : column;
      levels[levels.length - 1].cells[reached.column].push(run);
    }
  }

  // Each level ends in one note on impacts, so a spare note shows a level that was missed.
  const notes = lines.filter(({ text }) => /Potential impact/i.test(text)).length;
  if (notes > levels.length || levels.some(({ cells }) => cells.flat().length === 0)) return null;
  const signals = levels.map(toSignal).filter(({ areas }) => areas.length > 0);
  if (signals.length > 0) return signals;
  const text = joinLines(lines);
  return levels.length === 0 && NO_SIGNAL.test(text) && !TABLE_REMAINS.test(text) ? [] : null;
};
