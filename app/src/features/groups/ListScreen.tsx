import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { groupServer } from '@/platform/groupServer';
import { useIsSample } from '@/state/diary';
import { useAnswer } from '@/state/groups/queries';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { EmptyState } from '@/ui/States';
import { EnterSheet, type WayIn } from './EnterSheet';
import { NoAnswer, SourceNotice } from './Notices';

const GROW = { flexGrow: 1 };

const detailOf = (count: number, isOwner: boolean) =>
  isOwner
    ? plural(count, { one: '# member · you are the owner', other: '# members · you are the owner' })
    : plural(count, { one: '# member', other: '# members' });

export function ListScreen() {
  const { data, problem, retry } = useAnswer('listGroups', {});
  const [wayIn, setWayIn] = useState<WayIn | null>(null);
  const isSample = useIsSample();

  if (!groupServer && !isSample) {
    return (
      <Screen tab title={t`Groups`}>
        <EmptyState
          icon={Users}
          title={t`Groups are not set up`}
          text={t`This build of the app has no group server.`}
        />
      </Screen>
    );
  }

  const footer = (
    <Inline wrap>
      <Button
        large
        kind="secondary"
        icon={KeyRound}
        label={t`Join by code`}
        onPress={() => setWayIn('join')}
        style={GROW}
      />
      <Button large icon={Plus} label={t`Create`} onPress={() => setWayIn('create')} style={GROW} />
    </Inline>
  );

  return (
    <Screen tab title={t`Groups`} footer={!isSample && problem !== 'banned' && footer}>
      {!data ? (
        <NoAnswer inList problem={problem} retry={retry} />
      ) : data.groups.length ? (
        <>
          <SourceNotice problem={problem} />
          <List>
            {data.groups.map(({ id, name, member_count, role }) => (
              <Row
                key={id}
                icon={MessagesSquare}
                title={name}
                detail={detailOf(member_count, role === 'owner')}
                onPress={() => router.navigate(`/groups/${id}`)}
              />
            ))}
          </List>
        </>
      ) : (
        <>
          <EmptyState
            icon={Users}
            title={t`People who understand`}
            text={t`Start a private group, or join one with a code. You take part under a nickname, with no account.`}
          />
          <Notice
            icon={Lock}
            title={t`Your diary stays on this device`}
            text={t`A group sees your nickname, your posts, and only the figures that you choose to share.`}
          />
        </>
      )}
      {wayIn && <EnterSheet wayIn={wayIn} onClose={() => setWayIn(null)} />}
    </Screen>
  );
}
