export const loadBars = () => import('./SkiaBars');
