// A phone has no workers, so it prints in steps on the screen's thread.
import '@/platform/fullTextDecoder';
import { printReport as print } from '@gut-diary/core/report/printReport';
import { systemType } from '@/platform/systemType';

export const printReport: typeof print = (report, fonts, pause) => print(report, fonts, pause, systemType);
