import { setting } from '@gut-diary/core/diary/records/settings';
import { skipsDays, type ReportOptions } from '@gut-diary/core/report/options';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';

const lastDayOf = ({ range, today }: ReportOptions) => (range.to < today ? range.to : today);

/** Where "Since my last report" starts. */
export function useLastReport() {
  const { lastReportDay } = useProfile().settings;
  const save = useSave();
  // A report on older days does not move it back.
  const isNewer = (report: ReportOptions) => lastDayOf(report) > (lastReportDay ?? '');
  return {
    isNewer,
    skipsDays: ({ range }: ReportOptions) => skipsDays(lastReportDay, range),
    moveTo: async (report: ReportOptions, toast?: string) =>
      isNewer(report) && save((writer) => writer.put([setting('lastReportDay', lastDayOf(report))]), toast),
  };
}
