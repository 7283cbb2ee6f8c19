import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetwork } from '../../src/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected } as NetInfoState);
}

test("turns off the reachability test, which calls a third party's host", () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('an unknown state counts as connected', () => {
  const network = createNetwork();

  emitState(null);

  expect(network.isConnected()).toBe(true);
});

test('notifies only when the connection changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
