import { setting } from '@gut-diary/core/diary/records/settings';
import { skipsDays } from '@gut-diary/core/report/options';
import type { Day, DayRange } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { offerUndo, useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Only the user knows whether a report went to the doctor, so only they move where the next one starts. */
export function MadeNotice({ range, pages, at }: { range: DayRange; pages: number; at: number }) {
  const { lastReportDay, lastReportAt } = useProfile().settings;
  const save = useSave();
  // A report on older days does not move it back.
  const isNewer = range.to === lastReportDay ? at > (lastReportAt ?? 0) : range.to > (lastReportDay ?? '');

  const moveTo = (day: Day | null, madeAt: number | null) =>
    save((writer) => writer.put([setting('lastReportDay', day), setting('lastReportAt', madeAt)]));

  async function mark() {
    if (await moveTo(range.to, at)) offerUndo(t`Marked as sent`, () => moveTo(lastReportDay, lastReportAt));
  }

  const made = plural(pages, { one: 'Your report has # page.', other: 'Your report has # pages.' });
  if (!isNewer) return <Notice announced tone="good" text={made} />;
  const next = skipsDays(lastReportDay, range)
    ? t`It leaves out some days since your last report. If you mark it as sent, the next will skip them too.`
    : t`If this is the one for your doctor, mark it, and your next report can start where it ends.`;
  return (
    <Notice announced tone="good" text={`${made} ${next}`}>
      <Button kind="secondary" label={t`Mark as sent`} onPress={mark} />
    </Notice>
  );
}
