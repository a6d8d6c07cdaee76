import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { Routes } from '@/models/routes';

export function useGoTo(): NavigationProp<Routes>['navigate'] {
  return useNavigation<NavigationProp<Routes>>().navigate;
}
