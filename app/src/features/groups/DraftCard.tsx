import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { discardDraft, editDraft, type Draft } from '@/state/groups/outbox';
import { refusalText } from '@/text/groupProblems';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Badge } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { ErrorText, Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { SummaryFigures } from './SummaryFigures';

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
          text={
            refusal
              ? t`Not posted`
              : isOffline
                ? t`Waiting to be sent`
                : t({ message: 'Sending', comment: 'The post is on its way' })
          }
        />
        {isElsewhere && <Badge text={t`For ${{ groupName: draft.groupName }}`} />}
      </Inline>
      {post.body ? <Text selectable>{post.body}</Text> : null}
      {post.summary && <SummaryFigures summary={post.summary} />}
      {refusal ? <ErrorText>{refusalText(refusal, { words: draft.refusedWords })}</ErrorText> : null}
      <Inline wrap style={{ justifyContent: 'flex-end' }}>
        <Button kind="quiet" label={t`Discard`} spokenLabel={t`Discard draft`} onPress={discardDraft} />
        {hasGroup && <Button kind="quiet" label={t`Edit`} spokenLabel={t`Edit draft`} onPress={edit} />}
      </Inline>
    </Card>
  );
}
