import { setting } from '@gut-diary/core/diary/records/settings';
import { isRefusal } from '@gut-diary/core/groups/refusal';
import * as rules from '@gut-diary/core/groups/requests';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useOwnDiary, useProfile } from '@/state/diary';
import { takeGroup } from '@/state/groups/cache';
import { call, withMembership } from '@/state/groups/client';
import { useSave } from '@/state/save';
import { faultText, messageFor } from '@/text/groupProblems';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ErrorText } from '@/ui/Text';

const WAYS_IN = {
  create: {
    rule: rules.groupName,
    words: () => ({
      title: t`Create a group`,
      label: t`Group name`,
      hint: t`Members will see it.`,
      submit: t`Create group`,
    }),
    input: { autoCapitalize: 'sentences' },
    enter: (name: string, nickname: string, id: string) => call('createGroup', { body: { id, name, nickname } }),
  },
  join: {
    rule: rules.inviteCode,
    words: () => ({
      title: t`Join a group`,
      label: t`Invite code`,
      hint: t`8 letters and digits, from the owner.`,
      submit: t({ message: 'Join', context: 'a group' }),
    }),
    input: { autoCapitalize: 'characters', autoCorrect: false },
    enter: (invite_code: string, nickname: string) => call('joinGroup', { body: { invite_code, nickname } }),
  },
} as const;

export type WayIn = keyof typeof WAYS_IN;

type Place = 'group' | 'nickname' | 'form';

function placeOf(error: unknown): Place {
  if (isRefusal(error, 'nickname_taken', 'abusive_nickname')) return 'nickname';
  return isRefusal(error, 'unknown_code', 'abusive_text') ? 'group' : 'form';
}

/** Creates a group or joins one: each asks for one thing about the group, and a nickname. */
export function EnterSheet({ wayIn, onClose }: { wayIn: WayIn; onClose: () => void }) {
  const { rule, input, enter, words } = WAYS_IN[wayIn];
  const text = words();
  const [own, save, { settings }] = [useOwnDiary(), useSave(), useProfile()];
  const sheet = useRef<SheetHandle>(null);
  const entered = useRef<string>(null);
  // Tries under one name share an id, so that an answer lost on the way makes no second group.
  const tried = useRef<{ name: string; id: string }>(null);
  const [group, setGroup] = useState('');
  const [nickname, setNickname] = useState(settings.nickname);
  const [errors, setErrors] = useState<Partial<Record<Place, string>>>({});

  async function submit() {
    if (entered.current) return;
    const [named, called] = [rule.safeParse(group), rules.nickname.safeParse(nickname)];
    setErrors({ group: faultText(named.error), nickname: faultText(called.error) });
    if (!named.success || !called.success) return;
    if (tried.current?.name !== named.data) tried.current = { name: named.data, id: newId() };
    const { id } = tried.current;
    try {
      const joined = await withMembership(own, () => enter(named.data, called.data, id));
      await takeGroup(joined);
      entered.current = joined.id;
    } catch (error) {
      return setErrors({ [placeOf(error)]: messageFor(error) });
    }
    if (!settings.nickname) await save((writer) => writer.put([setting('nickname', called.data)]));
    sheet.current?.close();
  }

  function closed() {
    onClose();
    if (entered.current) router.navigate(`/groups/${entered.current}`);
    entered.current = null;
  }

  return (
    <Sheet
      ref={sheet}
      title={text.title}
      unsaved={group !== ''}
      onClose={closed}
      footer={<Button large label={text.submit} onPress={submit} />}
    >
      <Field
        {...input}
        label={text.label}
        hint={text.hint}
        error={errors.group}
        value={group}
        onChangeText={setGroup}
      />
      <Field
        label={t`Nickname`}
        hint={t`All that the group knows you by. It need not be your name.`}
        error={errors.nickname}
        autoCorrect={false}
        value={nickname}
        onChangeText={setNickname}
      />
      {errors.form ? <ErrorText>{errors.form}</ErrorText> : null}
    </Sheet>
  );
}
