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
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { EmptyState } from '@/ui/States';
import { EnterSheet, type WayIn } from './EnterSheet';
import { NoAnswer, SourceNotice } from './Notices';

const text = groups.list;
const GROW = { flexGrow: 1 };

export function ListScreen() {
  const { data, problem, retry } = useAnswer('listGroups', {});
  const [wayIn, setWayIn] = useState<WayIn | null>(null);
  const isSample = useIsSample();

  if (!groupServer && !isSample) {
    return (
      <Screen tab title={groups.title}>
        <EmptyState icon={Users} {...groups.notSetUp} />
      </Screen>
    );
  }

  const footer = (
    <Inline wrap>
      <Button large kind="secondary" icon={KeyRound} label={text.join} onPress={() => setWayIn('join')} style={GROW} />
      <Button large icon={Plus} label={text.create} onPress={() => setWayIn('create')} style={GROW} />
    </Inline>
  );

  return (
    <Screen tab title={groups.title} footer={!isSample && problem !== 'banned' && footer}>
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
                detail={text.detail(member_count, role === 'owner')}
                onPress={() => router.navigate(`/groups/${id}`)}
              />
            ))}
          </List>
        </>
      ) : (
        <>
          <EmptyState icon={Users} title={text.emptyTitle} text={text.emptyText} />
          <Notice icon={Lock} title={text.privacyTitle} text={text.privacy} />
        </>
      )}
      {wayIn && <EnterSheet wayIn={wayIn} onClose={() => setWayIn(null)} />}
    </Screen>
  );
}
