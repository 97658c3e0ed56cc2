import { leftOutRuns, setLeftOut, type LeftOutReason } from '@gut-diary/core/evidence/triggers/leftOut';
import { analysisRange } from '@gut-diary/core/evidence/triggers/result';
import { formatDates } from '@gut-diary/core/text/format';
import type { DayRange } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card, Labelled, Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Text } from '@/ui/Text';

const REASONS: LeftOutReason[] = ['illness', 'travel', 'other'];

const reasonName = (reason: LeftOutReason) =>
  ({ illness: t`Illness`, travel: t`Travel`, other: t({ message: 'Other', context: 'reason' }) })[reason];

const putBackLabel = (dates: string) => t`Put back ${dates}`;

function problemWith({ from, to }: DayRange, allowed: DayRange): string | null {
  if (to < from) return t`The last day is before the first.`;
  return from < allowed.from || to > allowed.to ? t`Choose days within the last 12 months, up to today.` : null;
}

export function LeftOutScreen() {
  const today = useToday();
  const save = useSave();
  const year = useSlice(analysisRange(today));
  const [range, setRange] = useState({ from: today, to: today });
  const [reason, setReason] = useState<LeftOutReason>('illness');
  const problem = problemWith(range, analysisRange(today));
  return (
    <Screen title={t`Days left out`}>
      <Text color="muted">{t`A stomach bug or a trip can make an innocent food look guilty. Days left out stay in your diary and statistics; only Insights and food tests skip them. A test whose result you have seen stays as it was.`}</Text>
      <Card>
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            mode="date"
            label={end === 'from' ? t`First day` : t`Last day`}
            value={range[end]}
            latest={today}
            onChange={(day) => setRange({ ...range, [end]: day })}
          />
        ))}
        {problem ? <Notice tone="danger" text={problem} /> : null}
        <Labelled label={t`Reason`}>
          <Choice
            fill
            label={t`Reason`}
            options={REASONS.map((value) => ({ value, label: reasonName(value) }))}
            value={reason}
            onChange={setReason}
          />
        </Labelled>
        <Button
          label={t`Leave out these days`}
          disabled={problem !== null}
          onPress={() => save((writer) => setLeftOut(writer, range, reason), t`Left out of Insights`)}
        />
      </Card>
      <Loaded query={year}>
        {({ checkIns }) =>
          checkIns.some(({ leftOut }) => leftOut) && (
            <Section title={t`Left out`}>
              <List>
                {leftOutRuns(checkIns).map((run) => (
                  <Row key={run.from} title={formatDates(run)} detail={reasonName(run.reason)}>
                    <Button
                      kind="quiet"
                      label={t`Put back`}
                      spokenLabel={putBackLabel(formatDates(run))}
                      onPress={() => save((writer) => setLeftOut(writer, run, null), t`Back in Insights`)}
                    />
                  </Row>
                ))}
              </List>
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
