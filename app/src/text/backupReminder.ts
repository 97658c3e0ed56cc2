/** Apart from the rest of sync's words, since Home loads it. */
export const backupReminder = {
  backUp: { text: 'Your recent entries are only on this device.', action: 'Back up' },
  syncStalled: { text: 'Your diary has not synced for a while.', action: 'See why' },
  undecided: {
    text: 'The diary was deleted on another device. Some entries here need your decision.',
    action: 'Decide',
  },
  emptied: { text: 'Delete all was used on another device, so this one has been emptied too.', action: 'I understand' },
  later: 'Not now',
};
