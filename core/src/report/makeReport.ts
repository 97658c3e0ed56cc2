import { printReport } from './printReport';
import { reportMaker } from './reportMaker';

/** The doctor's report as a PDF: the same bytes on a phone, in a browser and from the command line. */
export const makeReport = reportMaker(printReport);
