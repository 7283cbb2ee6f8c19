import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { SheetProvider } from '../../../src/components/sheets/SheetProvider';
import { useSheets } from '../../../src/components/sheets/useSheets';
import { showToast, ToastHost } from '../../../src/components/Toast';

function OpenButton() {
  const { showSheet } = useSheets();
  const openSheet = () =>
    void showSheet(close => <Button title="Close" onPress={() => close()} />);
  return <Button title="Open" onPress={openSheet} />;
}

function querySheetContent() {
  return screen.queryByText('Close', { includeHiddenElements: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <>
      <SheetProvider>
        <OpenButton />
      </SheetProvider>
      <ToastHost />
    </>,
  );
});

afterEach(() => jest.useRealTimers());

test('a sheet that is closed before it appears is unmounted at once', () => {
  fireEvent.press(screen.getByText('Open'));
  fireEvent.press(screen.getByText('Close'));

  expect(querySheetContent()).toBeNull();
});

test('a visible sheet is unmounted only after its closing animation', () => {
  fireEvent.press(screen.getByText('Open'));
  fireEvent(
    screen.UNSAFE_getByProps({ enablePanDownToClose: true }),
    'animate',
  );
  fireEvent.press(screen.getByText('Close'));
  expect(querySheetContent()).not.toBeNull();

  act(() => jest.advanceTimersByTime(1_000));

  expect(querySheetContent()).toBeNull();
});

test('opening a sheet hides the toast', () => {
  act(() => showToast({ text: 'Moved to Trash' }));
  expect(screen.getByText('Moved to Trash')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Open'));

  expect(screen.queryByText('Moved to Trash')).toBeNull();
});
