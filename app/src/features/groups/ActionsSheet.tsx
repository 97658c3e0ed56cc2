import { REPORT_REASONS } from '@gut-diary/core/groups/requests';
import type { Group, Member, Post } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRef, useState } from 'react';
import type { Call } from '@/state/groups/client';
import { useChange } from '@/state/groups/queries';
import { Button } from '@/ui/Button';
import type { IconShape } from '@/ui/Icon';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { AlertText } from '@/ui/Text';

interface Action {
  icon: IconShape;
  label: string;
  text: string;
  done: string;
  /** The buttons that carry it out. */
  choices: { label: string; work: (call: Call) => Promise<unknown> }[];
}

interface Subject {
  group: Group;
  person: Pick<Member, 'member_id' | 'nickname'>;
  post?: Post;
}

function actionsOn({ group: { id, role, member_id: me }, person: { member_id }, post }: Subject): Action[] {
  const [isMine, isOwner] = [member_id === me, role === 'owner'];
  const confirmed = (
    icon: IconShape,
    words: Pick<Action, 'label' | 'text' | 'done'>,
    work: (call: Call) => Promise<unknown>,
  ): Action => ({
    icon,
    ...words,
    choices: [{ label: words.label, work }],
  });
  const reasons = {
    abuse: t`Abuse or harassment`,
    dangerous: t`Dangerous advice`,
    spam: t`Spam or selling`,
    other: t`Something else`,
  };
  const report: Action = {
    icon: Flag,
    label: post ? t`Report post` : t`Report member`,
    text: t`What is wrong? The operator reviews every report, and the member is not told who made it.`,
    done: t`Reported. Thank you`,
    choices: REPORT_REASONS.map((reason) => ({
      label: reasons[reason],
      work: (call) => call('report', { id, body: { member_id, post_id: post?.id, reason } }),
    })),
  };
  const erase = {
    label: isMine ? t`Delete post` : t`Remove post`,
    text: t`It will be erased for everyone.`,
    done: isMine ? t`Post deleted` : t`Post removed`,
  };
  const block = {
    label: t`Block member`,
    text: t`You will no longer see their posts or figures in any group. They are not told. You can undo this in Settings, under Groups.`,
    done: t({ message: 'Blocked', context: 'just done to a member' }),
  };
  const remove = {
    label: t`Remove member`,
    text: t`Their posts and counts in this group will be erased. The invite code changes, so that they cannot come back with it.`,
    done: t`Member removed`,
  };
  return [
    post && (isMine || isOwner) && confirmed(Trash, erase, (call) => call('removePost', { id, post_id: post.id })),
    !isMine && report,
    !isMine && confirmed(Ban, block, (call) => call('block', { id, member_id })),
    !isMine && isOwner && confirmed(UserMinus, remove, (call) => call('removeMember', { id, member_id })),
  ].flatMap((action) => action || []);
}

/** What can be done about a post or a member. The choice is confirmed in the same sheet. */
export function ActionsSheet({ onClose, ...subject }: Subject & { onClose: () => void }) {
  const sheet = useRef<SheetHandle>(null);
  const change = useChange();
  const [chosen, setChosen] = useState<Action | null>(null);
  const { nickname } = subject.person;

  const footer = (
    <>
      {chosen?.choices.map(({ label, work }) => (
        <Button
          key={label}
          kind={chosen.choices.length > 1 ? 'secondary' : 'danger'}
          label={label}
          onPress={async () => {
            await change(work, chosen.done);
            sheet.current?.close();
          }}
        />
      ))}
      <Button kind="quiet" label={t`Cancel`} onPress={() => sheet.current?.close()} />
    </>
  );

  return (
    <Sheet ref={sheet} title={subject.post ? t`Post by ${nickname}` : nickname} onClose={onClose} footer={footer}>
      {chosen ? (
        <AlertText>{chosen.text}</AlertText>
      ) : (
        <List>
          {actionsOn(subject).map((action) => (
            <Row key={action.label} icon={action.icon} title={action.label} onPress={() => setChosen(action)} />
          ))}
        </List>
      )}
    </Sheet>
  );
}
