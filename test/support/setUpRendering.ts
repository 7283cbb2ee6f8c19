import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setWindowWidth } from './windowSize';

const PHONE_WIDTH = 390;

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

// The sheet's own scroll view needs a native view tag.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => setWindowWidth(PHONE_WIDTH));
