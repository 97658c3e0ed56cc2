// iOS refuses to present a modal beside one that is open, so this draws straight on the window.
export { FullWindowOverlay as TopLayer } from 'react-native-screens';
