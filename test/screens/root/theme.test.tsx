import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { ThemeProvider } from '../../../src/styles/ThemeProvider';

test('the chosen theme also applies to the views that the system draws', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  render(<ThemeProvider preference="dark">{null}</ThemeProvider>);

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
