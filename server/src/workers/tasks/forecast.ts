import { readField, type SentField } from '../../sources/noaa/read-fields';
import { noteSpentBytes } from '../../sources/noaa/spent-bytes';

export { paintModelFrames } from '../../products/model-layers/paint';
export { readCityOutlook } from '../../sources/city-outlook/read';
export { reduceBlock } from '../../sources/noaa/read-fields';
export { readSynopsis } from '../../sources/synopsis/read';

export const cropField = (sent: SentField): Float32Array => {
  noteSpentBytes(sent.bytes.length);
  return readField(sent);
};
