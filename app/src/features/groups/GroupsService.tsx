import { useEffect, useState, type ComponentType } from 'react';
import { onForeground } from '@/state/clock';
import { useOwnDiary } from '@/state/diary';
import { IN_USE_KEY } from '@/state/groups/device';

/** Loads the group code only on a device that has used groups, to finish what it owes the server. */
export function GroupsService() {
  const own = useOwnDiary();
  const [Errands, setErrands] = useState<ComponentType | null>(null);

  useEffect(() => {
    const load = async () => ((await own.read((reader) => reader.local(IN_USE_KEY))) ? import('./entry') : null);
    const check = () =>
      void load().then(
        (entry) => setErrands(() => entry?.Errands ?? null),
        // Tried again at the next return to the app.
        () => undefined,
      );
    check();
    const stops = [onForeground(check), own.subscribe(({ localKeys }) => localKeys.includes(IN_USE_KEY) && check())];
    return () => stops.forEach((stop) => stop());
  }, [own]);

  return Errands && <Errands />;
}
