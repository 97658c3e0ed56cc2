import type { Group } from '@gut-diary/core/groups/responses';
import { router } from 'expo-router';
import { discardDraft, editDraft, type Draft } from '@/state/groups/outbox';
import { common } from '@/text/common';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Badge } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { ErrorText, Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { SummaryFigures } from './SummaryFigures';

const text = groups.draft;

interface Props {
  draft: Draft;
  /** The group on screen. */
  groupId: string;
  joined: readonly Group[];
  isOffline: boolean;
}

/** Shown in every group, since it holds up posting in all of them and its own may be gone. */
export function DraftCard({ draft, groupId, joined, isOffline }: Props) {
  const { post, refusal } = draft;
  const isElsewhere = draft.groupId !== groupId;
  const hasGroup = joined.some(({ id }) => id === draft.groupId);

  function edit() {
    void editDraft();
    if (isElsewhere) router.replace(`/groups/${draft.groupId}`);
  }

  return (
    <Card style={{ gap: space.s, paddingBottom: space.xs, borderStyle: 'dashed', borderColor: useColors().outline }}>
      <Inline wrap>
        <Badge
          tone={refusal ? 'danger' : 'caution'}
          text={refusal ? text.refused : isOffline ? text.waiting : text.sending}
        />
        {isElsewhere && <Badge text={text.elsewhere(draft.groupName)} />}
      </Inline>
      {post.body ? <Text selectable>{post.body}</Text> : null}
      {post.summary && <SummaryFigures summary={post.summary} />}
      {refusal ? <ErrorText>{refusal}</ErrorText> : null}
      <Inline wrap style={{ justifyContent: 'flex-end' }}>
        <Button kind="quiet" label={common.discard.confirm} spokenLabel={text.discard} onPress={discardDraft} />
        {hasGroup && <Button kind="quiet" label={common.edit} spokenLabel={text.edit} onPress={edit} />}
      </Inline>
    </Card>
  );
}
