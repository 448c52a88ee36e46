import type { ModelLayerId } from '../../products/model-layers/definitions';
import { paintModelFrame, PIXELS_A_FRAME } from '../../products/model-layers/paint';
import { readField, type SentField } from '../../sources/noaa/read-fields';
import { noteSpentBytes } from '../../spent-bytes';

export { readCityOutlook } from '../../sources/city-outlook/read';
export { reduceBlock } from '../../sources/noaa/read-fields';
export { readSynopsis } from '../../sources/synopsis/read';

/** The message, its passage between threads, its group tables and its unpacked rows. */
const BYTES_SPENT_PER_BYTE_SENT = 5;
/** Its index, its row in the PNG, and the compressor's own memory. */
const BYTES_SPENT_PER_PIXEL = 4;

export const cropField = (sent: SentField): Float32Array => {
  noteSpentBytes(BYTES_SPENT_PER_BYTE_SENT * sent.bytes.length);
  return readField(sent);
};

export const paintModelFrames = ({
  id,
  grids,
}: {
  id: ModelLayerId;
  grids: Float32Array[];
}): Uint8Array[] =>
  grids.map((values) => {
    noteSpentBytes(BYTES_SPENT_PER_PIXEL * PIXELS_A_FRAME);
    return paintModelFrame(id, values);
  });
