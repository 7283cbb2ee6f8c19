import './mockQuickCrypto';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: {
    dirs: {
      CacheDir: '/var/app/Library/Caches',
      DocumentDir: '/var/app/Documents',
      LibraryDir: '/var/app/Library',
    },
    appendFile: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    lstat: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    slice: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());
