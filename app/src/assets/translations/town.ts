import { wording } from './wording';

export const town = wording(
  {
    warnings: 'PAGASA warnings for {{name}}',
    checking: 'Checking PAGASA’s warnings…',
    readText: 'Opens the text as issued',
    openCyclone: 'About {{cyclone}}',
    openGauge: 'See the gauge',
    latest: 'The latest: {{link}}',
    radar: 'See rain on radar',
    satellite: 'See rain by satellite',
  },
  {
    warnings: 'Mga babala ng PAGASA para sa {{name}}',
    checking: 'Tinitingnan ang mga babala ng PAGASA…',
    readText: 'Binubuksan ang mismong teksto',
    openCyclone: 'Tungkol sa {{cyclone}}',
    openGauge: 'Tingnan ang panukat',
    latest: 'Pinakabago: {{link}}',
    radar: 'Tingnan ang ulan sa radar',
    satellite: 'Tingnan ang ulan sa satellite',
  },
);
