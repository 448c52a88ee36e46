jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
