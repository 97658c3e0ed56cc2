import type { Group, Post } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useIsSample } from '@/state/diary';
import { useOutbox } from '@/state/groups/outbox';
import { useFeed } from '@/state/groups/queries';
import { Button, IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState } from '@/ui/States';
import { space } from '@/ui/theme';
import { ActionsSheet } from './ActionsSheet';
import { Composer } from './Composer';
import { DraftCard } from './DraftCard';
import { InviteCard } from './InviteCard';
import { NoAnswer, SourceNotice } from './Notices';
import { PostCard } from './PostCard';

export function FeedScreen({ group, joined }: { group: Group; joined: Group[] }) {
  const { data: posts, problem, retry, readOlder } = useFeed(group.id);
  const isSample = useIsSample();
  const draft = useOutbox((outbox) => (isSample ? null : outbox.draft));
  const [chosen, setChosen] = useState<Post | null>(null);
  const list = useRef<FlatList<Post>>(null);

  if (problem === 'unavailable' || problem === 'banned') {
    return (
      <Screen title={group.name}>
        <NoAnswer problem={problem} retry={retry} />
      </Screen>
    );
  }

  const links = (
    <>
      <IconButton label={t`Ranking`} icon={Trophy} onPress={() => router.navigate(`/groups/${group.id}/ranking`)} />
      <IconButton
        label={t`Members and invite code`}
        icon={Users}
        onPress={() => router.navigate(`/groups/${group.id}/about`)}
      />
    </>
  );
  // The feed can have the post while the answer to its sending is lost.
  const isDraftShown = draft && !posts?.some(({ id }) => id === draft.post.id);
  const empty = posts ? (
    <>
      <EmptyState
        icon={MessagesSquare}
        title={t`No posts yet`}
        text={t`Say hello, or tell the group how your week has been.`}
      />
      {group.member_count === 1 && <InviteCard group={group} />}
    </>
  ) : (
    <NoAnswer problem={problem} retry={retry} />
  );

  return (
    <Screen
      fixed
      title={group.name}
      action={links}
      footer={<Composer group={group} onQueued={() => list.current?.scrollToOffset({ offset: 0 })} />}
    >
      {(isSample || problem) && (
        <Stack style={styles.notice}>
          <SourceNotice problem={problem} />
        </Stack>
      )}
      <FlatList
        ref={list}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PostCard post={item} isMine={item.member_id === group.member_id} onOptions={setChosen} />
        )}
        ListHeaderComponent={
          isDraftShown ? (
            <DraftCard draft={draft} groupId={group.id} joined={joined} isOffline={Boolean(problem)} />
          ) : null
        }
        ListEmptyComponent={isDraftShown ? null : <Stack>{empty}</Stack>}
        ListFooterComponent={readOlder && <Button kind="quiet" label={t`Show older posts`} onPress={readOlder} />}
        onEndReached={problem ? undefined : () => void readOlder?.()}
        keyboardShouldPersistTaps="handled"
        tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
        contentContainerStyle={styles.posts}
      />
      {chosen && <ActionsSheet group={group} person={chosen} post={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.l, paddingBottom: space.s },
  posts: { gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.l },
});
