export { default as Nunito_400Regular } from '@/assets/fonts/Nunito_400Regular.woff2';
export { default as Nunito_600SemiBold } from '@/assets/fonts/Nunito_600SemiBold.woff2';
export { default as Nunito_700Bold } from '@/assets/fonts/Nunito_700Bold.woff2';
export { default as SpaceMono_700Bold } from '@/assets/fonts/SpaceMono_700Bold.woff2';
