// Follows FusedLocationProvider.java of react-native-geolocation-service.
global.phoneLocation = {
  enabled: true,
  /** Whether the user agrees when Google asks to turn on location and its own accuracy service. */
  agreesToGoogle: true,
  coords: { latitude: 14.650731, longitude: 121.102855, accuracy: 2000 },
};

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn((found, failed, { forceRequestLocation }) => {
    const { enabled, agreesToGoogle, coords } = global.phoneLocation;
    if (agreesToGoogle || (enabled && forceRequestLocation)) found({ coords });
    else failed({ code: enabled ? 5 : 2 });
  }),
}));
