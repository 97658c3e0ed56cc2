import { router, type Href } from 'expo-router';

/** The router draws a move in one piece. It gets a task of its own, so that the tap is not held up by it. */
export const afterTap = (move: () => void): void => void setTimeout(move, 0);

export const goTo = (href: Href): void => afterTap(() => router.navigate(href));

/** A link can open a screen with nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
