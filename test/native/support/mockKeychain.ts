jest.mock('react-native-keychain', () => {
  // The library looks up its native module on import; its enums are real here.
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getAllGenericPasswordServices: jest.fn(),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn().mockResolvedValue(true),
    setGenericPassword: jest.fn().mockResolvedValue({ storage: 'keychain' }),
  };
});

beforeEach(() => jest.clearAllMocks());
