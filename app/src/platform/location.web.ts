import { exactFixOf, type Location, LOCATION_TIMING } from './location.types';

export const location: Location = {
  read: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve(exactFixOf(coords)),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        LOCATION_TIMING,
      ),
    ),
  openSettings: null,
};
