import { BLOOD_GRADES, DETAIL_FLAGS, type DetailFlag } from '@gut-diary/core/diary/records/event';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { bloodGradeName, flagName } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { hasDetails, type EventForm } from './useEventForm';

export function Symptoms({ form: { event, change, detailsInUse } }: { form: EventForm }) {
  const [asked, setAsked] = useState(hasDetails(event));
  const isBowel = event.kind !== 'gas';
  const unfolded = isBowel && (asked || detailsInUse);
  const toggle = (flag: DetailFlag | 'urgency' | 'pain') => (
    <Chip key={flag} label={flagName(flag)} checked={event[flag]} onPress={() => change({ [flag]: !event[flag] })} />
  );
  const grades = BLOOD_GRADES.filter((grade) => grade !== 'ungraded' || event.blood === grade);

  return (
    <>
      <Labelled label={t`Symptoms`}>
        <ChipGroup label={t`Symptoms`}>
          {isBowel && toggle('urgency')}
          {toggle('pain')}
          {unfolded && DETAIL_FLAGS.map(toggle)}
          {isBowel && !unfolded && (
            <Button kind="quiet" icon={ChevronDown} label={t`More`} onPress={() => setAsked(true)} />
          )}
        </ChipGroup>
      </Labelled>
      {unfolded && (
        <Labelled label={t`Blood`}>
          <Choice
            label={t`Blood`}
            options={grades.map((value) => ({ value, label: bloodGradeName(value) }))}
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
