import type { Writer } from '@gut-diary/core/diary/store/writer';
import { localMoment } from '@gut-diary/core/time/moment';
import {
  DISMISSALS_KEY,
  warningRange,
  warningsFor,
  type Dismissals,
  type Warning,
} from '@gut-diary/core/figures/warnings/warnings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo } from 'react';
import { useNow, useToday } from '@/state/clock';
import { useDiary } from '@/state/diary';
import { useLocal, useSlice } from '@/state/query';
import { offerUndo, useSave } from '@/state/save';
import { warningText as text } from '@/text/warnings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SourcesLink } from '@/ui/SourcesLink';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function WarningCards() {
  const { data: slice } = useSlice(warningRange(useToday()));
  const { data, failed } = useLocal<Dismissals>(useDiary(), DISMISSALS_KEY);
  // Better to warn twice than not at all.
  const dismissed = failed ? null : data;
  const now = useNow();
  const warnings = useMemo(
    () => (slice && dismissed !== undefined ? warningsFor(slice, dismissed ?? {}, localMoment(now)) : []),
    [slice, dismissed, now],
  );
  return warnings.map((warning) => <WarningCard key={warning.seen.sign} warning={warning} />);
}

function WarningCard({ warning: { seen, dismissals } }: { warning: Warning }) {
  const save = useSave();
  const { name, title, advice, emergency, source } = text.signs[seen.sign];
  const canWait = seen.sign === 'blood' || seen.sign === 'lastingChange';

  async function dismiss() {
    let before: Dismissals | null = null;
    const saved = await save(async (writer) => {
      before = await writer.local<Dismissals>(DISMISSALS_KEY);
      await writer.setLocal(DISMISSALS_KEY, { ...before, ...dismissals });
    });
    const restore = (writer: Writer) => writer.setLocal(DISMISSALS_KEY, before);
    if (saved) offerUndo(text.dismissed, () => save(restore));
  }

  return (
    <Notice
      tone={canWait ? 'caution' : 'danger'}
      announced
      icon={Stethoscope}
      title={title}
      text={`${text.seen(seen)} ${advice}`}
    >
      {emergency ? <Text variant="label">{text.emergency(emergency)}</Text> : null}
      <Text variant="caption" color="muted">
        {text.source(source)}
      </Text>
      <Inline wrap spread style={{ marginBottom: -8 }}>
        <SourcesLink />
        <Button kind="quiet" label={text.dismiss} spokenLabel={text.dismissNamed(name)} onPress={dismiss} />
      </Inline>
    </Notice>
  );
}
