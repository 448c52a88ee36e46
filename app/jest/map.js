// The native map, as plain views that keep the props they are handed.
jest.mock('react-native-maps', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  const { View } = require('react-native');

  const commands = {
    animateToRegion: jest.fn(),
    takeSnapshot: jest.fn(async () => 'file:///snapshot.png'),
  };
  const viewNamed = (testID) => (props) => createElement(View, { ...props, testID });
  const MapView = ({ ref, onMapReady, ...props }) => {
    useImperativeHandle(ref, () => commands);
    useEffect(() => void onMapReady?.(), []);
    return createElement(View, { ...props, testID: 'native-map' });
  };
  return {
    __esModule: true,
    default: MapView,
    commands,
    Marker: viewNamed('native-marker'),
    Overlay: viewNamed('native-overlay'),
    Polygon: viewNamed('native-polygon'),
    Polyline: viewNamed('native-polyline'),
  };
});
