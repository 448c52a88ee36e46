import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { config } from '@/config';

import { FlatMap } from './map/FlatMap';
import { PhoneMap } from './map/PhoneMap';
import type { MapSurfaceProps } from './MapSurface.types';

/** Google's map crashes an Android app that was built with no key. Apple's needs none. */
export const MapSurface = (props: MapSurfaceProps): ReactElement =>
  Platform.OS === 'android' && !config.hasGoogleMapsKey ? (
    <FlatMap {...props} />
  ) : (
    <PhoneMap {...props} />
  );
