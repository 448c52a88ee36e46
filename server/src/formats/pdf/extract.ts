import { getDocument, PDFDateString, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { causeOf } from '../../cause';
import type { PdfRule, PdfRun, PdfText } from './lines';
import { rulesOf } from './rules';

/** The longest bulletin seen has 7 pages and about 1,100 runs. */
const MAX_PAGES = 20;
const MAX_RUNS = 30_000;
const MAX_RULES = 1000;
const MAX_CHARS = 120_000;

/** Word draws its bullets from a symbol font, whose letters are private-use code points. */
const plainText = (text: string): string => text.replace(/[\uE000-\uF8FF▪●◦]/g, '•');

/**
 * A PDF's horizontal text, and the rules of the pages whose text matches `ruledIf`. It blocks while
 * it parses, so call it in a worker.
 */
export const extractPdfText = async (bytes: Uint8Array, ruledIf?: RegExp): Promise<PdfText> => {
  const loading = getDocument({
    // A copy, since pdf.js takes over the memory that it is given.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    disableFontFace: true,
    useSystemFonts: false,
    // No picture is decoded.
    maxImageSize: 0,
    stopAtErrors: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) throw new Error(`it has ${pdf.numPages} pages`);
    const runs: PdfRun[] = [];
    const rules: PdfRule[] = [];
    let chars = 0;
    for (let page = 1; page <= pdf.numPages; page += 1) {
      const sheet = await pdf.getPage(page);
      const { items } = await sheet.getTextContent();
      const first = runs.length;
      for (const item of items) {
        if (!('str' in item) || item.str.trim() === '') continue;
        const [across, tilt, , , x, y] = item.transform as number[];
        if (Math.abs(tilt) > across / 10) continue;
        chars += item.str.length;
        const size = item.height || across;
        runs.push({ text: plainText(item.str), page, x, y, right: x + item.width, size });
      }
      if (runs.length > MAX_RUNS || chars > MAX_CHARS) throw new Error('it holds too much text');
      if (
        ruledIf?.test(
          runs
            .slice(first)
            .map(({ text }) => text)
            .join(''),
        )
      )
        rules.push(...(await rulesOf(sheet)).slice(0, MAX_RULES));
    }
    const { CreationDate = '' } = (await pdf.getMetadata()).info as { CreationDate?: string };
    return { runs, rules, createdMs: PDFDateString.toDateObject(CreationDate)?.getTime() ?? null };
  } catch (error) {
    throw new Error(`not a readable PDF: ${causeOf(error)}`, { cause: error });
  } finally {
    await loading.destroy();
  }
};
