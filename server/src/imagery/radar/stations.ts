import type { Position } from '@tfm/core/geo/position';

export interface RadarStation {
  /** Of its layer, and of its frames in the store. */
  id: string;
  name: string;
  range: Position & { radiusKm: number };
}

const TAGAYTAY = { lat: 14.1421, lon: 121.0222 };
const CEBU = { lat: 10.323, lon: 123.98 };

const station = (id: string, name: string, site: Position, radiusKm = 200): RadarStation => ({
  id: `doppler-${id}`,
  name,
  range: { ...site, radiusKm },
});

/** Sites other than Baler and Tagaytay are inferred from old picture bounds, to about 3 km. */
export const RADAR_STATIONS = [
  station('aparri', 'Aparri', { lat: 18.35, lon: 121.64 }),
  station('baler', 'Baler', { lat: 15.744, lon: 121.632 }),
  station('subic', 'Subic', { lat: 14.822, lon: 120.364 }),
  station('tagaytay', 'Tagaytay', TAGAYTAY),
  station('tagaytay-400', 'Tagaytay 400 km', TAGAYTAY, 400),
  station('virac', 'Virac', { lat: 13.62, lon: 124.33 }),
  station('cebu', 'Cebu', CEBU),
  station('cebu-400', 'Cebu 400 km', CEBU, 400),
  station('hinatuan', 'Hinatuan', { lat: 8.367, lon: 126.339 }),
];
