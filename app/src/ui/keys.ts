import type { Role } from 'react-native';

/** On a phone the system works the controls from a keyboard. */
export const keysFor = (_role: Role, _press: () => void): object => ({});
