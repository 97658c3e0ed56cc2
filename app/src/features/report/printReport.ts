// A phone has no workers, so it prints in steps on the screen's thread.
import '@/platform/fullTextDecoder';

export { printReport } from '@gut-diary/core/report/printReport';
