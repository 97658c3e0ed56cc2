// The one entry to the analysis of food tests, which is loaded only when a screen needs it.
export { judge } from '@gut-diary/core/foodTest/verdict';
export { verdictLabel } from '@gut-diary/core/foodTest/messages';
