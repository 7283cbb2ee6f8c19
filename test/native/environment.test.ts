import { AppState } from 'react-native';

import { appLifecycle } from '../../src/native/appLifecycle';
import { clock } from '../../src/native/clock';
import { parseAppConfig } from '../../src/native/config';
import { locale } from '../../src/native/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
}));

describe('parseAppConfig', () => {
  afterEach(() => jest.restoreAllMocks());

  test('drops a trailing slash', () => {
    const config = parseAppConfig({ BACKEND_URL: 'https://post.example/api/' });

    expect(config.backendUrl).toBe('https://post.example/api');
  });

  test('names a missing setting', () => {
    expect(() => parseAppConfig({})).toThrow('BACKEND_URL in .env');
  });

  test('a release build refuses cleartext', () => {
    jest.replaceProperty(
      globalThis as unknown as { __DEV__: boolean },
      '__DEV__',
      false,
    );

    expect(() =>
      parseAppConfig({ BACKEND_URL: 'http://post.example' }),
    ).toThrow('must be an https URL');
  });
});

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('the app state %s is reported as %s', (status, expectedState) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

test("languages keep the system's order", () => {
  expect(locale.getLanguageTags()).toEqual(['de-AT', 'en-GB']);
});

test('a cancelled timer does not fire', () => {
  jest.useFakeTimers();
  const firedTimers: string[] = [];
  clock.startTimer(() => firedTimers.push('kept'), 10);
  const cancelTimer = clock.startTimer(() => firedTimers.push('cancelled'), 10);

  cancelTimer();
  jest.advanceTimersByTime(10);

  expect(firedTimers).toEqual(['kept']);
});
