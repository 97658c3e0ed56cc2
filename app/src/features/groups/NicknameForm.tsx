import { setting } from '@gut-diary/core/diary/records/settings';
import { nickname as rule } from '@gut-diary/core/groups/requests';
import type { Group } from '@gut-diary/core/groups/responses';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { refresh } from '@/state/groups/cache';
import { messageFor } from '@/state/groups/queries';
import { useSource } from '@/state/groups/session';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Card, Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';

const text = groups.settings;

/** Takes up a nickname in the ticked groups and, once they have all accepted it, saves it for groups to come. */
export function NicknameForm({ joined }: { joined: readonly Group[] }) {
  const [{ call }, save, { settings }] = [useSource(), useSave(), useProfile()];
  const [typed, setTyped] = useState(settings.nickname);
  const [error, setError] = useState<string>();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  // A nickname that was chosen for one group stays, unless the user ticks that group.
  const isTicked = ({ id, nickname }: Group) => ticks[id] ?? nickname === settings.nickname;

  async function submit() {
    const { data: nickname, error: invalid } = rule.safeParse(typed);
    setError(invalid?.issues[0]?.message);
    if (!nickname) return;
    // Renaming must not untick a group while another still refuses.
    setTicks(Object.fromEntries(joined.map((group) => [group.id, isTicked(group)])));
    const rename = ({ id, name }: Group) =>
      call('rename', { id, body: { nickname } }).then(
        () => [],
        (failure: unknown) => [text.notRenamed(name, messageFor(failure))],
      );
    const toRename = joined.filter((group) => isTicked(group) && group.nickname !== nickname);
    const failures = (await Promise.all(toRename.map(rename))).flat();
    await refresh();
    if (failures.length) setError(failures.join('\n'));
    else await save((writer) => writer.put([setting('nickname', nickname)]), text.nicknameSaved);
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
      {joined.length > 0 && (
        <Labelled label={text.nicknameIn}>
          <ChipGroup label={text.nicknameIn}>
            {joined.map((group) => (
              <Chip
                key={group.id}
                label={group.name}
                checked={isTicked(group)}
                onPress={() => setTicks({ ...ticks, [group.id]: !isTicked(group) })}
              />
            ))}
          </ChipGroup>
        </Labelled>
      )}
      <Button kind="secondary" label={common.save} onPress={submit} />
    </Card>
  );
}
