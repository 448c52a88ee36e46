import { SATELLITE_OPAQUE } from '@tfm/core/layers';
import { useMemo } from 'react';

import { useActiveRaster } from '@/store/layers';
import { useSetting } from '@/store/settings';

import { useTheme } from './theme';

export interface MapColors {
  sea: string;
  /** A band of shallow water round the land. */
  shallows?: string;
  land: string;
  coast: string;
  /** The PAR and radar ranges. */
  boundary: string;
  /** Under every line, so that it shows on cloud of any colour. */
  casing: string;
  text: string;
  textHalo: string;
}

const ON_DARK = { casing: '#000000', text: '#FFFFFF', textHalo: '#0A0F1A' };

/** The road map's sea is greyed, so that neither white cloud nor blue rain is lost on it. */
const MAP_COLORS: Record<'road' | 'satellite', Record<'light' | 'dark', MapColors>> = {
  road: {
    light: {
      sea: '#BDD2E6',

      land: '#F7F4E6',
      coast: '#2F3A56',
      boundary: '#303193',
      casing: '#FFFFFF',
      text: '#14172B',
      textHalo: '#FFFFFF',
    },
    dark: {
      ...ON_DARK,
      sea: '#0D1524',

      land: '#30353F',
      coast: '#DDE3F0',
      boundary: '#A9BFF7',
    },
  },
  satellite: {
    light: {
      ...ON_DARK,
      sea: '#12376B',
      shallows: '#1F76A3',
      land: '#44702F',
      coast: '#F4F1D0',
      boundary: '#FFFFFF',
    },
    dark: {
      ...ON_DARK,
      sea: '#06142B',
      shallows: '#0E3D5C',
      land: '#26401F',
      coast: '#E4E1C0',
      boundary: '#FFFFFF',
    },
  },
};

const OVER_OPAQUE_CLOUD = { ...ON_DARK, coast: '#F4F1D0', boundary: '#FFFFFF' };

export const useMapColors = (): MapColors => {
  const base = MAP_COLORS[useSetting('baseMap')][useTheme().dark ? 'dark' : 'light'];
  const raster = useActiveRaster();
  // The opaque satellite picture is a dark ground of its own, whatever the theme.
  const covered = raster?.layerId === SATELLITE_OPAQUE && raster.opacity > 0.5;
  return useMemo(() => (covered ? { ...base, ...OVER_OPAQUE_CLOUD } : base), [base, covered]);
};

export const CASING = { extraWidth: 2, opacity: 0.55 } as const;

/** `#RRGGBBAA` */
export const translucent = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
