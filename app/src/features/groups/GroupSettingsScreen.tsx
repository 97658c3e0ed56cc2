import type { Group } from '@gut-diary/core/groups/responses';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { showErrorToast, showToast } from '@/platform/toast';
import { useIsSample, useOwnDiary } from '@/state/diary';
import { setInRanking } from '@/state/groups/counts';
import { useIsErasing } from '@/state/groups/errands';
import { leaveAllGroups } from '@/state/groups/leaveAll';
import { useAnswer, useChange } from '@/state/groups/queries';
import { groups, ranking } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { LeaveSheet } from './LeaveSheet';
import { NicknameForm } from './NicknameForm';
import { SourceNotice } from './Notices';
import { RulesAndContact } from './Rules';

const text = groups.settings;

/** Open without a subscription: leaving and erasing are always free. */
export function GroupSettingsScreen() {
  const [own, isSample, change, isErasing] = [useOwnDiary(), useIsSample(), useChange(), useIsErasing()];
  const { data, problem } = useAnswer('listGroups', {});
  const blocks = useAnswer('listBlocks', {}).data?.blocks ?? [];
  const [leaving, setLeaving] = useState<Group | 'all' | null>(null);
  const joined = data?.groups ?? [];

  const leaveAll = () =>
    leaveAllGroups(own).then(
      () => showToast(text.leftAll),
      () => showErrorToast(groups.failed),
    );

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
      {!isSample && (
        <List>
          <Row
            danger
            icon={LogOut}
            title={text.leaveAll}
            detail={text.leaveAllDetail}
            onPress={() => setLeaving('all')}
          />
        </List>
      )}
      {leaving === 'all' ? (
        <ConfirmSheet
          title={text.leaveAll}
          text={text.leaveAllText}
          confirm={text.leaveAllConfirm}
          onConfirm={leaveAll}
          onClose={() => setLeaving(null)}
        />
      ) : (
        leaving && <LeaveSheet group={leaving} onClose={() => setLeaving(null)} />
      )}
    </Screen>
  );
}
