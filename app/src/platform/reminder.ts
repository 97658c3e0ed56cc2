import * as Notifications from 'expo-notifications';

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

/** Replaces the one daily reminder. Null removes it. */
export async function scheduleReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) return Notifications.cancelScheduledNotificationAsync(ID);
  const { time, title, body } = reminder;
  if (process.env.EXPO_OS === 'android')
    await Notifications.setNotificationChannelAsync(ID, {
      name: title,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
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
