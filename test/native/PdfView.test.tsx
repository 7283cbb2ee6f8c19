import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from '../../src/native/PdfView';

const mockSetPage = jest.fn();

jest.mock('react-native-pdf', () => ({ ref }: { ref: { current: object } }) => {
  ref.current = { setPage: mockSetPage };
  return null;
});

const props = {
  path: '/cache/50% Urteil.pdf',
  page: 1,
  scale: 1,
  onLoad: jest.fn(),
  onPageChange: jest.fn(),
  onError: jest.fn(),
};

function getNativeProps() {
  return screen.UNSAFE_getByType(Pdf).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<PdfView {...props} />);
});

test('loads the file by its encoded URL', () => {
  expect(getNativeProps().source).toEqual({
    uri: 'file:///cache/50%25%20Urteil.pdf',
  });
});

test('jumps to a page by command, without changing a native prop', () => {
  screen.rerender(<PdfView {...props} page={5} />);

  expect(mockSetPage.mock.calls).toEqual([[5]]);
  expect(getNativeProps().page).toBe(1);
});

test('does not jump to the page that the user scrolled to', () => {
  getNativeProps().onPageChanged(2, 10);
  screen.rerender(<PdfView {...props} page={2} />);

  expect(props.onPageChange).toHaveBeenCalledWith(2);
  expect(mockSetPage).not.toHaveBeenCalled();
});

test('stays on the page when the scale changes', () => {
  screen.rerender(<PdfView {...props} page={5} />);
  screen.rerender(<PdfView {...props} page={5} scale={2} />);

  expect(getNativeProps()).toMatchObject({ page: 5, scale: 2 });
});

test.each([
  ['Password required or incorrect password.', 'password_required'],
  ['Load pdf failed.', 'damaged'],
])('the error "%s" is %s', (message, expectedKind) => {
  getNativeProps().onError(new Error(message));

  expect(props.onError).toHaveBeenCalledWith(expectedKind);
});
