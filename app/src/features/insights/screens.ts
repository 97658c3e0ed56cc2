// The one lazy entry: what two routes shared would otherwise be loaded with the first screen.
export { FoodScreen } from './FoodScreen';
export { HowScreen } from './HowScreen';
export { InsightsScreen } from './InsightsScreen';
export { LeftOutScreen } from './LeftOutScreen';
