export { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
export { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
export { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
export { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
