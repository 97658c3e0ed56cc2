import { phoneLink } from '@gut-diary/core/diary/careTeam';
import { setting } from '@gut-diary/core/diary/records/settings';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Section } from '@/ui/Card';
import { Field } from '@/ui/Field';

/** Any shorter text may be the start of a number. */
const JUDGED_FROM = 5;

/** Saved as it is typed. A card offers the call only for what is a number. */
export function CareTeam() {
  const save = useSave();
  const stored = useProfile().settings.careTeamPhone;
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? stored;

  function change(number: string) {
    setTyped(number);
    void save((writer) => writer.put([setting('careTeamPhone', number.trim())]));
  }

  return (
    <Section title={t`Your care team`}>
      <Field
        label={t`Phone number`}
        hint={t`Your IBD helpline, nurse or surgery. A warning card will have a button that calls it.`}
        error={
          text.trim().length >= JUDGED_FROM && !phoneLink(text)
            ? t`This cannot be dialled. Type one number, with no name.`
            : null
        }
        value={text}
        onChangeText={change}
        inputMode="tel"
        // The phone would offer the user's own number.
        autoComplete="off"
      />
    </Section>
  );
}
