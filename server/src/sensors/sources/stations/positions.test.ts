import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { SettingError } from '../../../settings';
import { loadPositions, readPositions } from './positions';

const CLEAN = 'id,lat,lon\n9001,15.71,120.9\n';
const read = (text: string | Buffer) => Object.fromEntries(readPositions(Buffer.from(text)));

it.each([
  ['clean', CLEAN],
  ['from Windows', '\ufeffid,lat,lon\r\n9001,15.71,120.9\r\n\r\n'],
  ['as UTF-16', Buffer.from('\ufeffid\tlat\tlon\r\n9001\t15.71\t120.9\r\n', 'utf16le')],
  ['with decimal commas', 'id;lat;lon\n9001;15,71;120,9'],
  ['under a title', 'Our survey\n,,\nid,lat,lon\n# checked\n9001,15.71,120.9\n,,'],
  ['in other words', 'Longitude (°E),Name,Site ID,Latitude\n120.9° E,"Niño, Farm", 9001 ,15.71°N'],
  ['with a formatted id', 'id,lat,lon\n"9,001",15.71,120.9\n09001.0,1.571E+01,120.90'],
])('reads a file %s', (_form, text) => {
  expect(read(text)).toEqual({ 9001: { lat: 15.71, lon: 120.9 } });
});

it.each([
  ['', 'no line names the columns id, lat and lon'],
  ['9001,15.71,120.9', 'no line names the columns id, lat and lon'],
  ['id,code,lat,lon', 'line 1: more than one column could be id'],
  [`${CLEAN}\n9002,120.9,15.71`, 'line 4: lat 120.9 is outside the Philippines (4 to 22)'],
  [`${CLEAN}9002,15°42',120.9`, `line 3: lat "15°42'" is not in decimal degrees`],
  [`${CLEAN}9002,15.71`, 'line 3: lon "" is not in decimal degrees'],
  [`${CLEAN}9002,15,71,120,9`, 'line 3: it has more cells than the header'],
  [`${CLEAN}Sample Farm,15.71,120.9`, 'line 3: id "Sample Farm" is not a Site ID'],
  [`${CLEAN}9001,15.8,120.9`, 'line 3: id 9001 already has another position'],
])('refuses %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});

it('stops start-up, naming the setting, when the file cannot be used', () => {
  const notPositions = () => loadPositions(import.meta.filename);
  expect(notPositions).toThrow(SettingError);
  expect(() => loadPositions('absent.csv')).toThrow(/^Setting STATION_POSITIONS: absent.csv: ENO/);
});

it('survives a damaged file', () =>
  expectSurvivesMutations(Buffer.from(`${CLEAN}"9002",10.3,123.9\n`), readPositions));
