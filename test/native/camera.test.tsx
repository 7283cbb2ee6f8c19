import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { camera } from '../../src/native/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(() => null, {
    getCameraPermissionStatus: () => 'denied',
    requestCameraPermission: async () => 'granted',
  }),
  useCameraDevice: jest.fn(() => ({ id: 'back' })),
  useCodeScanner: (options: object) => options,
}));

function renderScanner() {
  const handlers = { onCodeScanned: jest.fn(), onUnavailable: jest.fn() };
  render(<camera.ScannerView isActive {...handlers} />);
  return handlers;
}

test('asks for permission although a fresh Android install reads as denied', async () => {
  expect(camera.hasPermission()).toBe(false);
  expect(await camera.requestPermission()).toBe(true);
});

test('reports the first code that has a text', () => {
  const { onCodeScanned } = renderScanner();
  const { codeScanner } = screen.UNSAFE_getByType(Camera).props;

  codeScanner.onCodeScanned([{ type: 'qr' }, { type: 'qr', value: 'text' }]);

  expect(onCodeScanned.mock.calls).toEqual([['text']]);
});

test('a device without a back camera is unavailable', () => {
  jest.mocked(useCameraDevice).mockReturnValueOnce(undefined);

  expect(renderScanner().onUnavailable).toHaveBeenCalledTimes(1);
});
