export const recoveryCode = {
  title: 'Recovery code',
  keep: {
    title: 'Keep your recovery code',
    text: 'It unlocks your synced diary and your backups on a new device. Nobody else has it, not even us, so it cannot be reset.',
    advice: 'Write it down or put it in a password manager, somewhere other than this device.',
    confirm: 'I have kept this code somewhere safe',
    next: 'Continue',
  },
  show: 'Show recovery code',
  shown:
    'Type it on another device to sync with this diary or to open a backup. Anyone who has both the code and the files can read them.',
  missing: 'This device does not have the code',
  copy: 'Copy code',
  copied: 'Code copied',
  notCopied: 'The code could not be copied',
  enter: {
    title: 'Enter your recovery code',
    hint: '32 letters and digits. Capitals and dashes do not matter.',
    unlock: 'Unlock',
    wrongLength: 'A recovery code has 32 letters and digits. Check that none is missing or doubled.',
    mistyped: 'There is a typing mistake in this code. Compare it group by group.',
    otherKey: 'This is a valid code, but for another diary. Nothing has been changed.',
  },
};
