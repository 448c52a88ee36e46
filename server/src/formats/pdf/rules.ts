import { AnnotationMode, OPS, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PdfRule } from './lines';

/** In points. */
const THICKEST_RULE = 3;
const SHORTEST_RULE = 6;

const PAINTS = new Set([
  OPS.fill,
  OPS.eoFill,
  OPS.stroke,
  OPS.closeStroke,
  OPS.fillStroke,
  OPS.eoFillStroke,
]);

/** A page's upright lines. Word draws each side of a table's cell as one thin, filled rectangle. */
export const rulesOf = async (page: PDFPageProxy): Promise<PdfRule[]> => {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  const rules: PdfRule[] = [];
  const saved: number[][] = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) saved.push(matrix);
    if (operator === OPS.restore) matrix = saved.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator !== OPS.constructPath || !PAINTS.has(fnArray[index + 1])) return;
    const [, , box] = argsArray[index];
    const [left, bottom, right, top] = Util.getAxialAlignedBoundingBox(box, matrix);
    if (right - left <= THICKEST_RULE && top - bottom >= SHORTEST_RULE) {
      rules.push({ page: page.pageNumber, x: (left + right) / 2, bottom, top });
    }
  });
  return rules;
};
