export const privacy = {
  title: 'Lock and reminder',
  locked: { title: 'Gut Diary is locked', body: 'Use your face, fingerprint or passcode.', unlock: 'Unlock' },
  prompt: 'Unlock Gut Diary',
  lock: {
    heading: 'Lock',
    row: 'Lock the app',
    detail: 'Asks for your face, fingerprint or passcode each time you come back.',
    note: 'Quick logging still works while the app is locked.',
    noPasscode: 'Set a passcode in your phone’s settings first.',
  },
  reminder: {
    heading: 'Reminder',
    row: 'Daily reminder',
    time: 'Time',
    notification: { title: 'Daily reminder', body: 'A moment for your notes, if you like.' },
    note: (words: string) => `Beside the app’s name it says only “${words}” It follows local time when you travel.`,
    denied: 'Notifications are turned off for Gut Diary, so the reminder cannot appear.',
    openSettings: 'Open phone settings',
  },
  always: {
    heading: 'Always on',
    switcher: { title: 'Hidden in the app switcher', detail: 'The preview never shows your diary.' },
    backups: {
      title: 'Left out of phone backups',
      detail: 'Those are not always encrypted end to end. Keep a copy with Sync or Backup.',
    },
  },
  browser: {
    title: 'These are in the phone app',
    body: 'A browser cannot lock the diary or remind you. Anyone who uses this browser profile can open it, so keep your device locked.',
  },
};
