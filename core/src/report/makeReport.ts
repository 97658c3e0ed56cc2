import { printReport } from './printReport';
import { reportMaker } from './reportMaker';

/** The doctor's report as a PDF, in its own fonts alone. */
export const makeReport = reportMaker(printReport);
