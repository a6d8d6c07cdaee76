import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { DrawerRoutes, Routes } from '@/models/routes';

type Navigation = NativeStackNavigationProp<Routes & DrawerRoutes>;

export const useStack = (): Navigation => useNavigation<Navigation>();

export const useGoTo = (): Navigation['navigate'] => useStack().navigate;
