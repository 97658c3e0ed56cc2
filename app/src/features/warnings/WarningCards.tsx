import { phoneLink } from '@gut-diary/core/diary/careTeam';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { localMoment } from '@gut-diary/core/time/moment';
import {
  DISMISSALS_KEY,
  readForWarnings,
  warningRange,
  warningsFor,
  type Dismissals,
  type Warning,
} from '@gut-diary/core/figures/warnings/warnings';
import { t } from '@lingui/core/macro';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';
import { useNow, useToday } from '@/state/clock';
import { useDiary, useProfile } from '@/state/diary';
import { useDiaryQuery, useLocal } from '@/state/query';
import { offerUndo, useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SourcesLink } from '@/ui/SourcesLink';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { adviceFor, seenText } from './advice';

export function WarningCards() {
  const { data, failed } = useLocal<Dismissals>(useDiary(), DISMISSALS_KEY);
  // Better to warn twice than not at all.
  const dismissed = failed ? null : data;
  const { from, to } = warningRange(useToday(), dismissed ?? {});
  const { data: slice } = useDiaryQuery((reader) => readForWarnings(reader, { from, to }), [from, to]);
  const now = useNow();
  const warnings = useMemo(
    () => (slice && dismissed !== undefined ? warningsFor(slice, dismissed ?? {}, localMoment(now)) : []),
    [slice, dismissed, now],
  );
  // A lasting change that was put away would come back while its earlier weeks are being read.
  const isWhole = slice && slice.range.from <= from;
  return warnings
    .filter(({ seen }) => isWhole || seen.sign !== 'lastingChange')
    .map((warning) => <WarningCard key={warning.seen.sign} warning={warning} />);
}

function CallCareTeam() {
  const number = useProfile().settings.careTeamPhone;
  const link = phoneLink(number);
  if (!link) return null;
  const call = () => Linking.openURL(link).catch(() => showErrorToast(t`This device cannot call. Dial ${number}.`));
  return (
    <Button
      icon={Phone}
      label={t`Call your care team`}
      spokenLabel={t`Call your care team on ${number}`}
      onPress={call}
    />
  );
}

function WarningCard({ warning: { seen, dismissals } }: { warning: Warning }) {
  const save = useSave();
  const { name, title, advice, emergency, source } = adviceFor(seen.sign);
  const canWait = ['vomiting', 'blood', 'weightLoss', 'lastingChange'].includes(seen.sign);

  async function dismiss() {
    let before: Dismissals | null = null;
    const saved = await save(async (writer) => {
      before = await writer.local<Dismissals>(DISMISSALS_KEY);
      await writer.setLocal(DISMISSALS_KEY, { ...before, ...dismissals });
    });
    const restore = (writer: Writer) => writer.setLocal(DISMISSALS_KEY, before);
    if (saved) offerUndo(t`Warning put away`, () => save(restore));
  }

  return (
    <Notice
      tone={canWait ? 'caution' : 'danger'}
      announced
      icon={Stethoscope}
      title={title}
      text={`${seenText(seen)} ${advice}`}
    >
      {emergency ? <Text variant="label">{emergency}</Text> : null}
      <CallCareTeam />
      <Text variant="caption" color="muted">
        {`${source} ${t`Not a diagnosis.`}`}
      </Text>
      <Inline wrap spread style={{ marginBottom: -8 }}>
        <SourcesLink />
        <Button kind="quiet" label={t`I have read this`} spokenLabel={t`I have read this: ${name}`} onPress={dismiss} />
      </Inline>
    </Notice>
  );
}
