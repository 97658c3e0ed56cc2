import { BLOOD_GRADES, DETAIL_FLAGS, type DetailFlag } from '@gut-diary/core/diary/records/event';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { bloodGradeName, flagName } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import type { IconShape } from '@/ui/Icon';
import type { EventForm } from './useEventForm';

/** Shows the details that this person uses, and folds the rest away. */
export function Symptoms({ form: { event, change, habits } }: { form: EventForm }) {
  const [asked, setAsked] = useState(false);
  // What the sheet opened with stays when it is unticked.
  const [opened] = useState(event);
  const isBowel = event.kind !== 'gas';
  const flags = DETAIL_FLAGS.filter((flag) => asked || habits.flags.includes(flag) || opened[flag] || event[flag]);
  const asksBlood = asked || habits.asksBlood || Boolean(opened.blood ?? event.blood);
  const hasMore = flags.length < DETAIL_FLAGS.length || !asksBlood;
  const toggle = (flag: DetailFlag | 'urgency' | 'pain', icon?: IconShape) => (
    <Chip
      key={flag}
      icon={icon}
      label={flagName(flag)}
      checked={event[flag]}
      onPress={() => change({ [flag]: !event[flag] })}
    />
  );
  const grades = BLOOD_GRADES.filter((grade) => grade !== 'ungraded' || event.blood === grade);

  return (
    <>
      <ChipGroup label={t`Symptoms`}>
        {isBowel && toggle('urgency', Timer)}
        {toggle('pain', Zap)}
        {isBowel && flags.map((flag) => toggle(flag))}
        {isBowel && hasMore && (
          <Button kind="quiet" icon={ChevronDown} label={t`More`} onPress={() => setAsked(true)} />
        )}
      </ChipGroup>
      {isBowel && asksBlood && (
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
