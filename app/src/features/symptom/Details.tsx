import { PAIN_SITES, siteName, type Symptom } from '@gut-diary/core/diary/records/symptom';
import { formatDuration } from '@gut-diary/core/text/format';
import { MINUTE_MS } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { NoteField } from '@/ui/NoteField';
import type { SymptomForm } from './useSymptomForm';

const MINUTES = [15, 30, 60, 180, 360, 720];

/** Those offered, and one that came from a file in place of any that reads the same. */
function durations(given: number | null | undefined) {
  const labelled = [...MINUTES, ...(given ? [given] : [])].map((value) => ({
    value,
    label: formatDuration(value * MINUTE_MS),
  }));
  return [...new Map(labelled.map((each) => [each.label, each])).values()].sort((a, b) => a.value - b.value);
}

export function Details({ form: { answers, list, draft }, original }: { form: SymptomForm; original?: Symptom }) {
  const [where, howLong] = [t`Where is the pain?`, t`How long did it last?`];
  return (
    <>
      {list.some(({ name }) => name === 'pain') && (
        <Labelled label={where}>
          <Choice
            label={where}
            options={PAIN_SITES.map((value) => ({ value, label: siteName(value) }))}
            value={answers.site}
            onChange={(site) => draft.change({ site })}
            onClear={() => draft.change({ site: null })}
          />
        </Labelled>
      )}
      <Labelled label={howLong}>
        <Choice
          label={howLong}
          options={durations(original?.minutes)}
          value={answers.minutes}
          onChange={(minutes) => draft.change({ minutes })}
          onClear={() => draft.change({ minutes: null })}
          fill
        />
      </Labelled>
      <NoteField value={answers.note} original={original?.note} onChange={(note) => draft.change({ note })} />
    </>
  );
}
