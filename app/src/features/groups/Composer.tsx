import { POST_LENGTH } from '@gut-diary/core/groups/limits';
import { newPost, type NewPost } from '@gut-diary/core/groups/requests';
import type { Group } from '@gut-diary/core/groups/responses';
import { monthOf } from '@gut-diary/core/time/month';
import { plural, t } from '@lingui/core/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { newId } from '@/platform/random';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { monthSummary } from '@/state/groups/counts';
import { queueDraft, setAttached, setTyped, useOutbox } from '@/state/groups/outbox';
import { useDiaryQuery } from '@/state/query';
import { faultText, refusalText } from '@/text/groupProblems';
import { Button } from '@/ui/Button';
import { useFieldStyles } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { ErrorText, Text } from '@/ui/Text';
import { SCALE } from '@/ui/textScale';
import { space, TOUCH, useColors } from '@/ui/theme';
import { RulesSheet } from './Rules';
import { SummaryFigures } from './SummaryFigures';

/** How near the limit the count appears. */
const WARN_WITHIN = 100;

export function Composer({ group, onQueued }: { group: Group; onQueued: () => void }) {
  const [isSample, today] = [useIsSample(), useToday()];
  const body = useOutbox(({ typed }) => typed[group.id] ?? '');
  const isAttached = useOutbox(({ attached }) => attached[group.id] ?? false);
  const draftId = useOutbox(({ draft }) => draft?.post.id);
  const [problem, setProblem] = useState<string>();
  const [heldUpBy, setHeldUpBy] = useState<string>();
  const error =
    draftId && draftId === heldUpBy
      ? t`One post is waiting to be sent. Edit or discard it first, or wait until it has gone.`
      : problem;
  const [awaitingRules, setAwaitingRules] = useState<NewPost | null>(null);
  const month = useDiaryQuery(
    async (reader) => monthSummary(await reader.slice({ from: `${monthOf(today)}-01`, to: today })),
    [today],
  );
  const summary = isAttached ? month.data : undefined;
  const left = POST_LENGTH - body.length;

  async function queue(post: NewPost) {
    onQueued();
    if (!(await queueDraft({ groupId: group.id, groupName: group.name, post })))
      setProblem(t`Not saved. Check that there is free storage, then try again.`);
  }

  async function submit() {
    const { draft, rulesAccepted } = useOutbox.getState();
    const { data: post, error: invalid } = newPost.safeParse({ id: newId(), body, summary });
    if (isSample) return setProblem(refusalText('example'));
    // With the composer empty, this is a second tap for the post that is on its way.
    if (draft) return setHeldUpBy(body.trim() || isAttached ? draft.post.id : undefined);
    setProblem(faultText(invalid));
    if (!post) return;
    if (rulesAccepted) await queue(post);
    else setAwaitingRules(post);
  }

  return (
    <>
      {summary && <SummaryFigures label={t`Summary to attach`} summary={summary} />}
      <TextInput
        multiline
        maxFontSizeMultiplier={SCALE.pinned}
        aria-label={t`Write a post`}
        placeholder={t`Write a post`}
        placeholderTextColor={useColors().muted}
        value={body}
        onChangeText={(typed) => {
          setProblem(undefined);
          void setTyped(group.id, typed);
        }}
        style={[useFieldStyles().input, styles.input]}
      />
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : left <= WARN_WITHIN ? (
        <Text variant="small" color={left < 0 ? 'danger' : 'muted'}>
          {left < 0
            ? plural({ count: -left }, { one: '# character too many', other: '# characters too many' })
            : plural({ count: left }, { one: '# character left', other: '# characters left' })}
        </Text>
      ) : null}
      <Inline spread>
        <Tap
          role="checkbox"
          label={t`Attach my month summary`}
          aria-checked={isAttached}
          disabled={!month.data && !isAttached}
          onPress={() => {
            setProblem(undefined);
            void setAttached(group.id, !isAttached);
          }}
          style={styles.attach}
        >
          <Icon shape={isAttached ? SquareCheck : Square} size={22} color="accent" />
          <Text variant="small" style={styles.shrink}>
            {t`Attach my month summary`}
          </Text>
        </Tap>
        <Button label={t({ message: 'Post', context: 'verb' })} disabled={isAttached && !summary} onPress={submit} />
      </Inline>
      {awaitingRules && <RulesSheet onAccept={() => queue(awaitingRules)} onClose={() => setAwaitingRules(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132, textAlignVertical: 'top' },
  attach: { flexShrink: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.s },
  shrink: { flexShrink: 1 },
});
