import '@/assets/translations';

import { render, renderHook, screen } from '@testing-library/react-native';
import { CATEGORY_COLORS } from '@tfm/core/cyclones/category';

import { useCycloneShapes } from '@/hooks/cyclones/use-cyclone-shapes';

import { CycloneFigures } from './CycloneFigures';
import { CycloneHeading } from './CycloneHeading';
import { ForecastRows } from './TrackRows';
import { WindSignals } from './WindSignals';

const point = (time, lon, category, forecast = false) => ({
  ...{ time: `2026-11-${time}:00:00+08:00`, lat: 14, lon },
  ...{ category, forecast, windKph: null },
});
const ahead = point('16T08', 122, 'STY', true);
const cyclone = {
  ...{ id: '2026-isa', localName: 'ISA', intlName: null, category: 'TY' },
  ...{ maxWindKph: null, gustKph: null, pressureHpa: 990, signals: null },
  track: [point('14T22', 128, 'STS'), point('15T04', 127, 'TY'), point('15T10', 126, 'TY'), ahead],
  forecast: [{ ...ahead, leadH: 24, location: 'Off Baler' }],
};
const CYCLONES = [cyclone];

const shapesAt = (time, onPress = jest.fn()) =>
  renderHook(() => useCycloneShapes(CYCLONES, onPress)).result.current(
    Date.parse(`2026-11-${time}:00:00+08:00`),
  );

test('the past is solid, coloured and lettered by category; the forecast is dashed and timed', () => {
  const open = jest.fn();
  const { lines, markers } = shapesAt('15T10', open);
  expect(lines.map(({ dashed, points }) => [dashed, points.map(({ lon }) => lon)])).toEqual([
    [undefined, [128, 127]],
    [undefined, [127, 126]],
    [true, [126, 122]],
  ]);
  expect([lines[0].color, lines[1].color]).toEqual([CATEGORY_COLORS.STS, CATEGORY_COLORS.TY]);
  expect(markers.map(({ text }) => text)).toEqual(['Isa · TY', 'Mon 8 AM · STY', 'STS', 'TY']);
  lines.forEach(({ onPress }) => onPress());
  expect(open.mock.calls).toEqual([[cyclone], [cyclone], [cyclone]]);
});

test('the marker moves with the frame, and is dated where the track does not reach', () => {
  expect(shapesAt('15T01').markers[0]).toMatchObject({ lon: 127.5, text: 'Isa · STS' });
  expect(shapesAt('15T21').markers[0]).toMatchObject({ lon: 124, text: 'Isa · TY' });
  expect(shapesAt('19T08').markers[0]).toMatchObject({
    lon: 126,
    text: expect.stringMatching(/10:00 AM$/),
  });
});

test('what the bulletin does not give is never shown as zero or as none', () => {
  render(
    <>
      <CycloneHeading cyclone={cyclone} />
      <CycloneFigures cyclone={cyclone} />
      <WindSignals cyclone={cyclone} />
      <ForecastRows cyclone={cyclone} />
    </>,
  );
  expect(screen.getByLabelText('Sustained wind: not known')).toBeTruthy();
  expect(screen.getByText(/wind signals could not be read/)).toBeTruthy();
  expect(screen.getByText('Wind signals not known')).toBeTruthy();
  expect(screen.getByText('+72 h')).toBeTruthy();
  expect(screen.getAllByText('Not issued')).toHaveLength(2);
});
