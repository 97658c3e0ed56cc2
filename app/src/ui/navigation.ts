import { router } from 'expo-router';

/** A link can open a screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
