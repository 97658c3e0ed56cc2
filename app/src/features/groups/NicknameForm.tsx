import { setting } from '@gut-diary/core/diary/records/settings';
import { nickname as rule } from '@gut-diary/core/groups/requests';
import type { Group } from '@gut-diary/core/groups/responses';
import { useState } from 'react';
import { showToast } from '@/platform/toast';
import { useProfile } from '@/state/diary';
import { refresh } from '@/state/groups/cache';
import { messageFor } from '@/state/groups/queries';
import { useSource } from '@/state/groups/session';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';

const text = groups.settings;

/** Saves the nickname for groups to come, and takes it up in each present one where it is free. */
export function NicknameForm({ joined }: { joined: readonly Group[] }) {
  const [{ call }, save, { settings }] = [useSource(), useSave(), useProfile()];
  const [typed, setTyped] = useState(settings.nickname);
  const [error, setError] = useState<string>();

  async function submit() {
    const { data: nickname, error: invalid } = rule.safeParse(typed);
    setError(invalid?.issues[0]?.message);
    if (!nickname || !(await save((writer) => writer.put([setting('nickname', nickname)])))) return;
    const rename = ({ id, name }: Group) =>
      call('rename', { id, body: { nickname } }).then(
        () => [],
        (failure: unknown) => [text.notRenamed(name, messageFor(failure))],
      );
    const failures = (await Promise.all(joined.filter((group) => group.nickname !== nickname).map(rename))).flat();
    await refresh();
    if (failures.length) setError(failures.join('\n'));
    else showToast(text.nicknameSaved);
  }

  return (
    <Card>
      <Field
        label={groups.form.nickname}
        hint={text.nicknameHint}
        error={error}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button kind="secondary" label={common.save} onPress={submit} />
    </Card>
  );
}
