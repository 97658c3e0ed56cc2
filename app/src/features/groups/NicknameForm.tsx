import { setting } from '@gut-diary/core/diary/records/settings';
import { nickname as rule } from '@gut-diary/core/groups/requests';
import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { refresh } from '@/state/groups/cache';
import { useSource } from '@/state/groups/session';
import { useSave } from '@/state/save';
import { faultText, messageFor } from '@/text/groupProblems';
import { Button } from '@/ui/Button';
import { Card, Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';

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
    setError(faultText(invalid));
    if (!nickname) return;
    // Renaming must not untick a group while another still refuses.
    setTicks(Object.fromEntries(joined.map((group) => [group.id, isTicked(group)])));
    const rename = ({ id, name }: Group) =>
      call('rename', { id, body: { nickname } }).then(
        () => [],
        (failure: unknown) => [t`Not changed in ${{ groupName: name }}. ${{ reason: messageFor(failure) }}`],
      );
    const toRename = joined.filter((group) => isTicked(group) && group.nickname !== nickname);
    const failures = (await Promise.all(toRename.map(rename))).flat();
    await refresh();
    if (failures.length) setError(failures.join('\n'));
    else await save((writer) => writer.put([setting('nickname', nickname)]), t`Nickname saved`);
  }

  return (
    <Card>
      <Field
        label={t`Nickname`}
        hint={t`Offered when you create or join a group.`}
        error={error}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {joined.length > 0 && (
        <Labelled label={t`Use it in`}>
          <ChipGroup label={t`Use it in`}>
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
      <Button kind="secondary" label={t`Save`} onPress={submit} />
    </Card>
  );
}
