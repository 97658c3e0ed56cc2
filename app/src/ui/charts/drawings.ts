// Every chart. Only these import Skia and victory-native, and only `Chart` imports this.
export { DottedLine } from './DottedLine';
export { PairedBars } from './PairedBars';
export { StackedBars } from './StackedBars';
