import { FontDisplay, type FontSource } from 'expo-font';

import regular from '@/assets/fonts/Nunito_400Regular.woff2';
import semibold from '@/assets/fonts/Nunito_600SemiBold.woff2';
import bold from '@/assets/fonts/Nunito_700Bold.woff2';
import mono from '@/assets/fonts/SpaceMono_700Bold.woff2';

// Otherwise a browser leaves the first number blank until its font is there.
const swapped = (uri: number): FontSource => ({ uri, display: FontDisplay.SWAP });

export const Nunito_400Regular = swapped(regular);
export const Nunito_600SemiBold = swapped(semibold);
export const Nunito_700Bold = swapped(bold);
export const SpaceMono_700Bold = swapped(mono);
