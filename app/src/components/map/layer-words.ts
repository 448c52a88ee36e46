import { SATELLITE_OPAQUE, SATELLITE_TRANSPARENT } from '@tfm/core/layers';
import type { LayerDef } from '@tfm/core/schemas/layers';
import type { TFunction } from 'i18next';

import { map } from '@/assets/translations/map';

type Translate = TFunction<'map'>;
type Known = keyof typeof map.en.layer;

const DOPPLER = 'doppler-';

const isKnown = (id: string): id is Known => id in map.en.layer;

/** `doppler-tagaytay-400` is `Tagaytay 400 km`. */
const stationOf = (id: string): string =>
  id
    .slice(DOPPLER.length)
    .replace(/^\w/, (letter) => letter.toUpperCase())
    .replace(/-(\d+)$/, ' $1 km');

/** In the user's language. A layer that is newer than the app keeps the server's name. */
export const layerName = (t: Translate, id: string, def?: LayerDef): string => {
  if (isKnown(id)) return t(`layer.${id}`);
  if (id.startsWith(DOPPLER)) return t('doppler', { station: stationOf(id) });
  if (def?.typhoonId) return t('closeUp.of', { cyclone: def.name.replace(/ close-up$/, '') });
  return def?.name ?? t('closeUp.title');
};

export type Scale = keyof typeof map.en.scale;

/** What a raster's colours measure. */
export const scaleOf = ({ id, group, typhoonId }: LayerDef): Scale | null => {
  if (typhoonId || id === SATELLITE_OPAQUE || id === SATELLITE_TRANSPARENT) return 'cloud';
  if (group === 'doppler') return 'radar';
  if (id.startsWith('rainfall-')) return 'gauges';
  return id in map.en.scale ? (id as Scale) : null;
};

/** "Model guidance" or "Rough estimate", for a layer that is not an observation. */
export const basisLabel = (t: Translate, { basis }: LayerDef): string | undefined =>
  basis === 'model' || basis === 'estimate' ? t(`basis.${basis}`) : undefined;
