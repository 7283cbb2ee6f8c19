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

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => setWindowWidth(PHONE_WIDTH));
