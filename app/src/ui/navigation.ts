import { router } from 'expo-router';

/** A link can open a screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** Opens "What came before" for an event or a symptom. */
export const lookBefore = ({ type, id }: { type: string; id: string }): void =>
  router.navigate({ pathname: '/before', params: { type, id } });
