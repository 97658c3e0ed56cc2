import type { Group, Member } from '@gut-diary/core/groups/responses';
import { formatDate } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAnswer } from '@/state/groups/queries';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { ActionsSheet } from './ActionsSheet';
import { InviteCard } from './InviteCard';
import { LeaveSheet } from './LeaveSheet';
import { NoAnswer, openList, SourceNotice } from './Notices';
import { RulesAndContact } from './Rules';

/** A full group drawn at once would hold up the screen. */
const MEMBERS_AT_A_TIME = 30;

const detailOf = ({ role, blocked, joined_at }: Member) =>
  [
    role === 'owner' && t`Owner`,
    blocked && t({ message: 'Blocked', context: 'a member’s state' }),
    t`Joined ${{ date: formatDate(dayOf(localMoment(Date.parse(joined_at)), 0)) }}`,
  ]
    .filter(Boolean)
    .join(' · ');

export function AboutScreen({ group }: { group: Group }) {
  const { data, problem, retry } = useAnswer('listMembers', { id: group.id });
  const [chosen, setChosen] = useState<Member | null>(null);
  const [isLeaving, setLeaving] = useState(false);
  const [shown, setShown] = useState(MEMBERS_AT_A_TIME);

  const rowOf = (member: Member) => {
    const { member_id, nickname } = member;
    const isMe = member_id === group.member_id;
    return (
      <Row key={member_id} title={isMe ? t`${nickname} (you)` : nickname} detail={detailOf(member)}>
        {!isMe && (
          <IconButton
            label={t`Options for ${nickname}`}
            icon={Ellipsis}
            color="muted"
            onPress={() => setChosen(member)}
          />
        )}
      </Row>
    );
  };

  return (
    <Screen title={group.name}>
      <SourceNotice problem={problem} />
      <InviteCard group={group} />
      <Section title={plural({ count: group.member_count }, { one: '# member', other: '# members' })}>
        {data ? <List>{data.members.slice(0, shown).map(rowOf)}</List> : <NoAnswer problem={problem} retry={retry} />}
        {data && data.members.length > shown && (
          <Button kind="quiet" label={t`Show more members`} onPress={() => setShown(shown + MEMBERS_AT_A_TIME)} />
        )}
      </Section>
      <RulesAndContact withContact />
      <List>
        <Row danger icon={LogOut} title={t`Leave group`} onPress={() => setLeaving(true)} />
      </List>
      {chosen && <ActionsSheet group={group} person={chosen} onClose={() => setChosen(null)} />}
      {isLeaving && <LeaveSheet group={group} onLeft={openList} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
