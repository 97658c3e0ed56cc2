import { REPORT_REASONS } from '@gut-diary/core/groups/requests';
import type { Group, Member, Post } from '@gut-diary/core/groups/responses';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRef, useState } from 'react';
import type { Call } from '@/state/groups/client';
import { useChange } from '@/state/groups/queries';
import { common } from '@/text/common';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import type { IconShape } from '@/ui/Icon';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { AlertText } from '@/ui/Text';

const text = groups.actions;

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
  const confirmed = (icon: IconShape, words: typeof text.block, work: (call: Call) => Promise<unknown>): Action => ({
    icon,
    ...words,
    choices: [{ label: words.label, work }],
  });
  const report: Action = {
    ...text.report,
    icon: Flag,
    label: post ? text.report.post : text.report.member,
    choices: REPORT_REASONS.map((reason) => ({
      label: text.report.reasons[reason],
      work: (call) => call('report', { id, body: { member_id, post_id: post?.id, reason } }),
    })),
  };
  return [
    post &&
      (isMine || isOwner) &&
      confirmed(Trash, isMine ? text.deletePost : text.removePost, (call) =>
        call('removePost', { id, post_id: post.id }),
      ),
    !isMine && report,
    !isMine && confirmed(Ban, text.block, (call) => call('block', { id, member_id })),
    !isMine && isOwner && confirmed(UserMinus, text.removeMember, (call) => call('removeMember', { id, member_id })),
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
      <Button kind="quiet" label={common.cancel} onPress={() => sheet.current?.close()} />
    </>
  );

  return (
    <Sheet ref={sheet} title={subject.post ? text.postTitle(nickname) : nickname} onClose={onClose} footer={footer}>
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
