// Every chart. Only these import Skia and victory-native, and only `Chart` imports this.
export { PairedBars } from './PairedBars';
export { StackedBars } from './StackedBars';
