// The one way into the catalogue. The app loads it with `import()`, and hands its functions to whatever needs them: on
// the web, a module that two lazily loaded parts import moves into the first screen's bundle.
import { ingredients, recipes } from './catalogue/foods';
import { prepareWordIndex } from './catalogue/wordIndex';

export { componentsOf, foodName, kindOf, swapsFor, testFoodsFor, type TestFood } from './lookUp';
export { mealReader, type ReaderOptions } from './reading/mealReader';
export { searchFoods, suggester, type Suggestion } from './suggest';

/** Reads the tables now, as when a sheet opens, so that the first keystroke does not have to. */
export function prepare(): void {
  ingredients();
  recipes();
  prepareWordIndex();
}
