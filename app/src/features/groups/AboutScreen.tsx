import type { Group, Member } from '@gut-diary/core/groups/responses';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAnswer } from '@/state/groups/queries';
import { formatDate } from '@/text/format';
import { groups } from '@/text/groups';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { ActionsSheet } from './ActionsSheet';
import { InviteCard } from './InviteCard';
import { LeaveSheet } from './LeaveSheet';
import { NoAnswer, openList, SourceNotice } from './Notices';
import { RulesAndContact } from './Rules';

const text = groups.about;

/** A full group drawn at once would hold up the screen. */
const MEMBERS_AT_A_TIME = 30;

const detailOf = ({ role, blocked, joined_at }: Member) =>
  [
    role === 'owner' && text.owner,
    blocked && text.blocked,
    text.joined(formatDate(dayOf(localMoment(Date.parse(joined_at)), 0))),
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
      <Row key={member_id} title={isMe ? groups.feed.you(nickname) : nickname} detail={detailOf(member)}>
        {!isMe && (
          <IconButton
            label={groups.actions.memberOptions(nickname)}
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
      <Section title={text.members(group.member_count)}>
        {data ? <List>{data.members.slice(0, shown).map(rowOf)}</List> : <NoAnswer problem={problem} retry={retry} />}
        {data && data.members.length > shown && (
          <Button kind="quiet" label={text.more} onPress={() => setShown(shown + MEMBERS_AT_A_TIME)} />
        )}
      </Section>
      <RulesAndContact withContact />
      <List>
        <Row danger icon={LogOut} title={text.leave} onPress={() => setLeaving(true)} />
      </List>
      {chosen && <ActionsSheet group={group} person={chosen} onClose={() => setChosen(null)} />}
      {isLeaving && <LeaveSheet group={group} onLeft={openList} onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
