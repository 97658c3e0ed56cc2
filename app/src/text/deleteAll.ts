const WORD = 'DELETE';

export const deleteAll = {
  title: 'Delete all',
  word: WORD,
  warning: { title: 'This cannot be undone', text: 'To keep a copy, make a backup first and keep its recovery code.' },
  makeBackup: 'Make a backup',
  goes: 'What is deleted',
  device: { title: 'On this device', detail: 'Every entry, food, medicine, test and setting, and the recovery code' },
  cloud: { title: 'In your cloud', detail: 'The synced copy. Your other devices are emptied at their next sync' },
  groups: { title: 'In groups', detail: 'You leave every group, and your posts and counts are erased' },
  stays:
    'Backups, reports and CSV files that you saved elsewhere stay. A subscription goes on until you cancel it in the store.',
  syncOff: {
    title: 'Sync is off',
    text: 'The copy in your cloud and your other devices will stay as they are. To delete those too, turn sync on first.',
  },
  inSample: {
    title: 'You are in the sample diary',
    text: 'Delete all removes your own diary, so leave the sample first.',
  },
  field: `Type ${WORD} to confirm`,
  confirm: 'Delete everything',
  failed: 'Not everything could be deleted. Check that there is free storage, then try again.',
  done: {
    title: 'Your diary has been deleted',
    text: 'Nothing of it is left on this device.',
    cloudPending:
      'Nothing of it is left on this device. The copy in your cloud goes as soon as the cloud can be reached.',
    cloudDone:
      'Nothing of it is left on this device or in your cloud. Your other devices are emptied at their next sync.',
    groupsPending: {
      title: 'Your posts are still on the group server',
      text: 'They are erased, with your nickname and counts, as soon as the app can reach it. Until then, members can read them, and the app must stay installed.',
    },
    groupsDone: 'Your nickname, posts and counts have been erased from the group server.',
    seeSync: 'See sync',
  },
};
