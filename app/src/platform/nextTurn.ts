/**
 * Resolves once waiting taps and drawing have had their turn. Not a timer: Android stops those while another app is in
 * front, whereas idle callbacks run on React Native's own scheduler.
 */
export const nextTurn = (): Promise<unknown> => new Promise((resume) => requestIdleCallback(resume));
