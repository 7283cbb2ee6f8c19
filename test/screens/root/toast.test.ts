import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { showToast } from '../../../src/components/Toast';

test.each([
  { isKeyboardVisible: true, position: 'top' },
  { isKeyboardVisible: false, position: 'bottom' },
])(
  'a toast is at the $position if isKeyboardVisible is $isKeyboardVisible',
  ({ isKeyboardVisible, position }) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
    const show = jest.spyOn(Toast, 'show');

    showToast({ text: 'The draft was not saved' });

    expect(show).toHaveBeenLastCalledWith(
      expect.objectContaining({ position }),
    );
  },
);
