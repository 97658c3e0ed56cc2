import type { Diary } from '@gut-diary/core/diary/store/diary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { announceLeaveAll, departures, markInUse, membership, SAVED_PREFIX } from './device';

/** Clears this device's group data. `GroupsService` then erases the member on the server, now or when next online. */
export async function leaveAllGroups(own: Diary): Promise<void> {
  const member = await membership.read();
  if (member) {
    await departures.write([...((await departures.read()) ?? []), member.renewal_secret]);
    await markInUse(own, true);
    await membership.write(null);
  }
  announceLeaveAll();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(SAVED_PREFIX));
  if (keys.length) await AsyncStorage.multiRemove(keys);
}
