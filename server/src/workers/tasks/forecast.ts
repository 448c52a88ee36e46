export { paintModelFrames } from '../../products/model-layers/paint';
export { readCityOutlook } from '../../sources/city-outlook/read';
export { cropField, reduceBlock } from '../../sources/noaa/read-fields';
export { readSynopsis } from '../../sources/synopsis/read';
