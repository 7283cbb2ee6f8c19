import { TextInput } from 'react-native';

// React Native APIs that react-native-web lacks.

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});
