import { leftOutRuns, setLeftOut, type LeftOutReason } from '@gut-diary/core/evidence/triggers/leftOut';
import { analysisRange } from '@gut-diary/core/evidence/triggers/result';
import type { DayRange } from '@gut-diary/core/time/day';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { Card, Labelled, Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Text } from '@/ui/Text';

const text = insights.leftOut;
const REASONS = Object.entries(text.reasons).map(([value, label]) => ({ value: value as LeftOutReason, label }));

function problemWith({ from, to }: DayRange, allowed: DayRange): string | null {
  if (to < from) return text.problems.backwards;
  return from < allowed.from || to > allowed.to ? text.problems.outside : null;
}

export function LeftOutScreen() {
  const today = useToday();
  const save = useSave();
  const year = useSlice(analysisRange(today));
  const [range, setRange] = useState({ from: today, to: today });
  const [reason, setReason] = useState<LeftOutReason>('illness');
  const problem = problemWith(range, analysisRange(today));
  return (
    <Screen title={text.title}>
      <Text color="muted">{text.intro}</Text>
      <Card>
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            mode="date"
            label={text[end]}
            value={range[end]}
            latest={today}
            onChange={(day) => setRange({ ...range, [end]: day })}
          />
        ))}
        {problem ? <Notice tone="danger" text={problem} /> : null}
        <Labelled label={text.why}>
          <Choice fill label={text.why} options={REASONS} value={reason} onChange={setReason} />
        </Labelled>
        <Button
          label={text.save}
          disabled={problem !== null}
          onPress={() => save((writer) => setLeftOut(writer, range, reason), text.saved)}
        />
      </Card>
      <Loaded query={year}>
        {({ checkIns }) =>
          checkIns.some(({ leftOut }) => leftOut) && (
            <Section title={text.list}>
              <List>
                {leftOutRuns(checkIns).map((run) => (
                  <Row key={run.from} title={text.run(run)} detail={text.reasons[run.reason]}>
                    <Button
                      kind="quiet"
                      label={text.putBack}
                      spokenLabel={`${text.putBack} ${text.run(run)}`}
                      onPress={() => save((writer) => setLeftOut(writer, run, null), text.putBackDone)}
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
