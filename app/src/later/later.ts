import * as screens from './screens';

/** A screen that the first screen of a browser can do without. A phone has them all. */
export const later = <Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] => screens[name];
