import { changeOutbox, type Draft } from '@/state/groups/outbox';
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

/** Shown in every group, since it holds up posting in all of them and its own may be gone. */
export function DraftCard({ draft, groupId, isOffline }: { draft: Draft; groupId: string; isOffline: boolean }) {
  const { post, refusal } = draft;
  const edit = () =>
    changeOutbox(({ typed }) => ({
      draft: null,
      typed: { ...typed, [groupId]: [post.body, typed[groupId]].filter(Boolean).join('\n') },
    }));
  const discard = () => changeOutbox(() => ({ draft: null }));

  return (
    <Card style={{ gap: space.s, paddingBottom: space.xs, borderStyle: 'dashed', borderColor: useColors().outline }}>
      <Inline wrap>
        <Badge
          tone={refusal ? 'danger' : 'caution'}
          text={refusal ? text.refused : isOffline ? text.waiting : text.sending}
        />
        {draft.groupId !== groupId && <Badge text={text.elsewhere(draft.groupName)} />}
      </Inline>
      {post.body ? <Text selectable>{post.body}</Text> : null}
      {post.summary && <SummaryFigures summary={post.summary} />}
      {refusal ? <ErrorText>{refusal}</ErrorText> : null}
      <Inline wrap style={{ justifyContent: 'flex-end' }}>
        <Button kind="quiet" label={common.discard.confirm} spokenLabel={text.discard} onPress={discard} />
        <Button kind="quiet" label={common.edit} spokenLabel={text.edit} onPress={edit} />
      </Inline>
    </Card>
  );
}
