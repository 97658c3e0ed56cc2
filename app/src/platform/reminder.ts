import { momentAtClock } from '@gut-diary/core/time/moment';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

export interface Reminder {
  /** "HH:mm", on the clock wherever the phone is. */
  time: string;
  title: string;
  body: string;
}

const ID = 'daily-reminder';

/** False when the user has turned the app's notifications off. */
export const askToRemind = async (): Promise<boolean> =>
  (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;

async function openChannel(id: string, name: string): Promise<void> {
  if (process.env.EXPO_OS === 'android')
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.DEFAULT });
}

/** Replaces the one daily reminder. Null removes it. */
export async function scheduleReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) return Notifications.cancelScheduledNotificationAsync(ID);
  const { time, title, body } = reminder;
  await openChannel(ID, title);
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: { title, body },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
      channelId: ID,
    },
  });
}

const DUE_ID = 'due-day';
const DUE_HOUR = '09:00';

/** iOS keeps only an app's next 64. */
const MOST_DUE_DAYS = 20;

const inTurn = pLimit(1);

/** Replaces the reminders for these days, "YYYY-MM-DD", in order. */
export const scheduleDueDays = (days: string[], content: Omit<Reminder, 'time'>): Promise<void> =>
  inTurn(async () => {
    const dates = days.map((day) => new Date(momentAtClock(`${day}T${DUE_HOUR}`).at)).filter((date) => date.getTime() > Date.now());
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (identifier.startsWith(DUE_ID)) await Notifications.cancelScheduledNotificationAsync(identifier);
    if (dates.length) await openChannel(DUE_ID, content.title);
    for (const [place, date] of dates.slice(0, MOST_DUE_DAYS).entries())
      await Notifications.scheduleNotificationAsync({
        identifier: `${DUE_ID}-${place}`,
        content,
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: DUE_ID },
      });
  });
