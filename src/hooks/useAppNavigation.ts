import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '../models/navigation';

/** For panes, sheets and components; a screen has its `navigation` prop. */
export function useAppNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}
