import { Platform } from 'react-native';

export function setPlatform(os: 'android' | 'ios'): void {
  Platform.OS = os;
}

afterEach(() => setPlatform('ios'));
