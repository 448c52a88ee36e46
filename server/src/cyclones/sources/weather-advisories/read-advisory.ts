import {
  groupWhile,
  isDirectlyBelow,
  joinLines,
  linesOf,
  middleOf,
  type PdfText,
} from '../../../formats/pdf/lines';
import { readDateTimeMs } from '../../../pagasa/printed-times';
import { isBlankArea } from '../bulletins/facts';
import { trueIssueMs } from '../bulletins/mend-times';
import { readNumber } from '../bulletins/name-line';

export interface WeatherAdvisory {
  number: string;
  /** What the rain is due to: `Tropical Cyclone NIKA`. */
  subject: string | null;
  issuedMs: number;
  paragraphs: string[];
}

interface Block {
  text: string;
  x: number;
  right: number;
}

const TITLE = /^WEATHER\s*ADVISORY\s*(N[OR]|#|\d)/i;
const SUBJECT = /^For\s*:\s*/i;
const ISSUED = /^Issued\s*(at|on|:|\d)/i;
const FOOTER = /^Prepared\s*by/i;
const TABLE_CORNER = /^Forecast\s*Rainfall$/i;
const RAIN_CLASS = /^[^.]{0,40}\d\s*mm\)?$/;
/** In type sizes: wider than a justified space, and no wider than two cells' padding. */
const CELL_GAP = 1.1;
/** In points: no cell of the table is this wide. */
const PARAGRAPH_WIDTH = 280;

/** Writes each row of the rainfall table as a paragraph, with each cell under its column's name. */
const paragraphsOf = (blocks: Block[]): string[] => {
  const paragraphs: string[] = [];
  let headings: Block[] = [];
  let inRows = false;
  for (const block of blocks) {
    if (TABLE_CORNER.test(block.text)) {
      [headings, inRows] = [[block], false];
    } else if (headings.length === 0 || block.right - block.x > PARAGRAPH_WIDTH) {
      headings = [];
      paragraphs.push(block.text);
    } else if (RAIN_CLASS.test(block.text) && middleOf(block) < headings[0].right) {
      inRows = true;
      paragraphs.push(block.text);
    } else if (!inRows) {
      headings.push(block);
    } else if (!isBlankArea(block.text)) {
      const offset = (heading: Block): number => Math.abs(middleOf(heading) - middleOf(block));
      const [heading] = headings.toSorted((a, b) => offset(a) - offset(b));
      paragraphs[paragraphs.length - 1] += `\n• ${heading.text}: ${block.text}`;
    }
  }
  // What looked like a table had no rows: its text is still part of the advisory.
  return inRows ? paragraphs : blocks.map(({ text }) => text);
};

/** Reads a heavy rainfall advisory. Null for the other documents that are filed with them. */
export const readWeatherAdvisory = ({ runs, createdMs }: PdfText): WeatherAdvisory | null => {
  const lines = linesOf(runs);
  const find = (pattern: RegExp): string =>
    lines.find(({ text }) => pattern.test(text))?.text ?? '';
  const number = readNumber(find(TITLE));
  if (number === null) return null;
  const printedMs = readDateTimeMs(find(ISSUED));
  if (printedMs === null) throw new Error('the advisory has no time of issue that can be read');

  const headers = lines.filter(({ text }) => ISSUED.test(text));
  const footers = lines.filter(({ text }) => FOOTER.test(text));
  const body = runs.filter(
    ({ page, y, size }) =>
      y < (headers.find((line) => line.page === page)?.y ?? Infinity) - size / 2 &&
      y > (footers.find((line) => line.page === page)?.y ?? 0) + size / 2,
  );
  const blocks = groupWhile(linesOf(body, CELL_GAP), isDirectlyBelow).map((cell) => ({
    text: joinLines(cell),
    x: Math.min(...cell.map(({ x }) => x)),
    right: Math.max(...cell.map(({ right }) => right)),
  }));
  return {
    number,
    subject: find(SUBJECT).replace(SUBJECT, '') || null,
    issuedMs: trueIssueMs(printedMs, [], createdMs),
    paragraphs: paragraphsOf(blocks),
  };
};
