import { BLOOD_GRADES, DETAIL_FLAGS, type DetailFlag } from '@gut-diary/core/diary/records/event';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { entryText } from '@/text/entry';
import { logText } from '@/text/log';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import type { EventForm } from './useEventForm';

export function Symptoms({ form: { event, change, detailsInUse } }: { form: EventForm }) {
  const [asked, setAsked] = useState(false);
  const isBowel = event.kind !== 'gas';
  const unfolded = isBowel && (asked || detailsInUse);
  const toggle = (flag: DetailFlag | 'urgency' | 'pain', label: string) => (
    <Chip key={flag} label={label} checked={event[flag]} onPress={() => change({ [flag]: !event[flag] })} />
  );
  const grades = BLOOD_GRADES.filter((grade) => grade !== 'ungraded' || event.blood === grade);

  return (
    <>
      <Labelled label={logText.symptoms}>
        <ChipGroup label={logText.symptoms}>
          {isBowel && toggle('urgency', entryText.urgency)}
          {toggle('pain', entryText.pain)}
          {unfolded && DETAIL_FLAGS.map((flag) => toggle(flag, entryText.detail[flag]))}
          {isBowel && !unfolded && (
            <Button kind="quiet" icon={ChevronDown} label={logText.more} onPress={() => setAsked(true)} />
          )}
        </ChipGroup>
      </Labelled>
      {unfolded && (
        <Labelled label={entryText.blood}>
          <Choice
            label={entryText.blood}
            options={grades.map((value) => ({ value, label: entryText.bloodGrade[value] }))}
            value={event.blood}
            onChange={(blood) => change({ blood })}
            onClear={() => change({ blood: null })}
            fill
          />
        </Labelled>
      )}
    </>
  );
}
