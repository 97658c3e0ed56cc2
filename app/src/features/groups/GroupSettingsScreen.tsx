import type { Group } from '@gut-diary/core/groups/responses';
import { useState } from 'react';
import { useIsSample } from '@/state/diary';
import { setInRanking } from '@/state/groups/counts';
import { useIsErasing } from '@/state/groups/errands';
import { useAnswer, useChange } from '@/state/groups/queries';
import { groups, ranking } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Banned } from './Banned';
import { LeaveAll } from './LeaveAll';
import { LeaveSheet } from './LeaveSheet';
import { NicknameForm } from './NicknameForm';
import { SourceNotice } from './Notices';
import { RulesAndContact } from './Rules';

const text = groups.settings;

/** Open without a subscription: leaving and erasing are always free. */
export function GroupSettingsScreen() {
  const [isSample, change, isErasing] = [useIsSample(), useChange(), useIsErasing()];
  const { data, problem } = useAnswer('listGroups', {});
  const blocks = useAnswer('listBlocks', {}).data?.blocks ?? [];
  const [leaving, setLeaving] = useState<Group | null>(null);
  const joined = data?.groups ?? [];

  if (problem === 'banned') {
    return (
      <Screen title={groups.title}>
        <Banned />
      </Screen>
    );
  }

  return (
    <Screen title={groups.title}>
      {joined.length > 0 && <SourceNotice problem={problem} />}
      {isErasing && <Notice tone="caution" text={text.erasing} />}
      <NicknameForm joined={joined} />
      {joined.length > 0 && (
        <Section title={text.yours}>
          {joined.map((group) => (
            <List key={group.id}>
              <Row title={group.name} detail={text.as(group.nickname)}>
                <Button
                  kind="quiet"
                  label={text.leave}
                  spokenLabel={groups.about.leaveNamed(group.name)}
                  onPress={() => setLeaving(group)}
                />
              </Row>
              {group.in_ranking && (
                <SwitchRow
                  on
                  title={ranking.takePart}
                  onChange={() => change((call) => setInRanking(call, group.id, false), ranking.countsErased)}
                />
              )}
            </List>
          ))}
        </Section>
      )}
      {blocks.length > 0 && (
        <Section title={text.blocked}>
          <List>
            {blocks.map(({ member_id, nickname }) => (
              <Row key={member_id} title={nickname}>
                <Button
                  kind="quiet"
                  label={text.unblock}
                  spokenLabel={text.unblockNamed(nickname)}
                  onPress={() => change((call) => call('unblock', { member_id }))}
                />
              </Row>
            ))}
          </List>
        </Section>
      )}
      <RulesAndContact withContact={joined.length > 0} />
      {!isSample && <LeaveAll />}
      {leaving && <LeaveSheet group={leaving} onClose={() => setLeaving(null)} />}
    </Screen>
  );
}
