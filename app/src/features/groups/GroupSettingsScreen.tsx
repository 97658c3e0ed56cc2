import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useIsSample } from '@/state/diary';
import { setInRanking } from '@/state/groups/counts';
import { useIsErasing } from '@/state/groups/errands';
import { useAnswer, useChange } from '@/state/groups/queries';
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

/** Open without a subscription: leaving and erasing are always free. */
export function GroupSettingsScreen() {
  const [isSample, change, isErasing] = [useIsSample(), useChange(), useIsErasing()];
  const { data, problem } = useAnswer('listGroups', {});
  const blocks = useAnswer('listBlocks', {}).data?.blocks ?? [];
  const [leaving, setLeaving] = useState<Group | null>(null);
  const joined = data?.groups ?? [];

  if (problem === 'banned') {
    return (
      <Screen title={t`Groups`}>
        <Banned />
      </Screen>
    );
  }

  return (
    <Screen title={t`Groups`}>
      {joined.length > 0 && <SourceNotice problem={problem} />}
      {isErasing && (
        <Notice
          tone="caution"
          text={t`You have left. Your posts will be erased from the server as soon as it can be reached.`}
        />
      )}
      <NicknameForm joined={joined} />
      {joined.length > 0 && (
        <Section title={t`Your groups`}>
          {joined.map((group) => (
            <List key={group.id}>
              <Row title={group.name} detail={t`As ${{ nickname: group.nickname }}`}>
                <Button
                  kind="quiet"
                  label={t({ message: 'Leave', context: 'a group' })}
                  spokenLabel={t`Leave ${{ groupName: group.name }}`}
                  onPress={() => setLeaving(group)}
                />
              </Row>
              {group.in_ranking && (
                <SwitchRow
                  on
                  title={t`Take part in the ranking`}
                  onChange={() => change((call) => setInRanking(call, group.id, false), t`Your counts were erased`)}
                />
              )}
            </List>
          ))}
        </Section>
      )}
      {blocks.length > 0 && (
        <Section title={t`Blocked members`}>
          <List>
            {blocks.map(({ member_id, nickname }) => (
              <Row key={member_id} title={nickname}>
                <Button
                  kind="quiet"
                  label={t`Unblock`}
                  spokenLabel={t`Unblock ${nickname}`}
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
