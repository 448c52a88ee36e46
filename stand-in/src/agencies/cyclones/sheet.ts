import { PDFDocument, StandardFonts } from 'pdf-lib';

export const PAGE = { width: 595, height: 842, margin: 36 };
const SIZE = 9;
export const LINE = 10.5;

export interface Box {
  x: number;
  width: number;
  centred?: boolean;
  size?: number;
}

export const FULL_WIDTH: Box = { x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin };

/** Sets text on A4 pages in the order given, as a word processor's export does. */
export interface Sheet {
  newPage(): void;
  /** Wraps text in a box from a baseline down, and gives the baseline below it. */
  write(text: string, y: number, box?: Box): number;
  /** The lines that a text takes in a box. */
  wrap(text: string, box?: Box): string[];
  save(): Promise<Uint8Array>;
}

export const openSheet = async (createdMs: number): Promise<Sheet> => {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setCreationDate(new Date(createdMs));
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  // pdf-lib measures with kerning but draws without it.
  const widths: Record<string, number> = {};
  const widthOf = (text: string, size: number): number =>
    size *
    [...text].reduce(
      (sum, letter) => sum + (widths[letter] ??= font.widthOfTextAtSize(letter, 1)),
      0,
    );

  const wrap = (text: string, width: number, size: number): string[] =>
    text.split('\n').flatMap((part) =>
      part.split(' ').reduce<string[]>((lines, word) => {
        const longer = `${lines.at(-1)} ${word}`;
        const fits = lines.length > 0 && widthOf(longer, size) <= width;
        return fits ? [...lines.slice(0, -1), longer] : [...lines, word];
      }, []),
    );

  return {
    newPage: () => void pdf.addPage([PAGE.width, PAGE.height]),
    write: (text, y, { x, width, centred, size = SIZE } = FULL_WIDTH) => {
      const page = pdf.getPage(pdf.getPageCount() - 1);
      const lines = wrap(text, width, size);
      lines.forEach((line, index) => {
        const indent = centred ? (width - widthOf(line, size)) / 2 : 0;
        page.drawText(line, { x: x + indent, y: y - index * LINE, size, font });
      });
      return y - lines.length * LINE;
    },
    wrap: (text, { width, size = SIZE } = FULL_WIDTH) => wrap(text, width, size),
    save: () => pdf.save({ useObjectStreams: false }),
  };
};

/** Writes cells side by side, and gives the baseline below the tallest. */
export const writeRow = (sheet: Sheet, y: number, cells: string[], columns: Box[]): number =>
  Math.min(...cells.map((cell, index) => sheet.write(cell, y, columns[index]))) - LINE;

/** Columns between the given edges, with a cell's padding. */
export const columnsAt = (edges: number[], centred: boolean): Box[] =>
  edges.slice(1).map((right, index) => ({
    x: edges[index] + 5,
    width: right - edges[index] - 10,
    centred,
  }));
