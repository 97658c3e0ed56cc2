import type { Problem, Provider } from '@gut-diary/core/sync/cloud';
import type { SyncState } from '@gut-diary/core/sync/state';
import { localMoment } from '@gut-diary/core/time/moment';
import { counted } from './common';
import { formatTime } from './format';
import { syncStatus } from './syncStatus';

const providers: Record<Provider, { name: string; detail: string }> = {
  icloud: { name: 'iCloud', detail: 'Your iPhones and iPads' },
  drive: { name: 'Google Drive', detail: 'Your Android devices' },
  webdav: { name: 'WebDAV', detail: 'Nextcloud and others, on any device' },
};

const signIn: Record<Provider, string> = {
  icloud: 'Sign in to iCloud in the Settings app, and allow Gut Diary to use it.',
  drive: 'Sign in to Google, and allow Gut Diary its own folder in Drive.',
  webdav: `The server did not accept the user name and password.${process.env.EXPO_OS === 'web' ? ' If it uses Digest, it must also show this site its WWW-Authenticate header (CORS).' : ''}`,
};

/** Why else a WebDAV server may not answer. */
const BARRIERS: Partial<Record<string, string>> = {
  web: ' A browser also needs a trusted certificate, and the server to allow this site (CORS), which many do not.',
  ios: ' For a server at home, allow Local Network for Gut Diary in the Settings app.',
};

const advice = (provider: Provider): Record<Problem, string> => ({
  signedOut: signIn[provider],
  full: 'Free some space there, and sync will carry on.',
  unreachable:
    provider === 'webdav'
      ? `Check your connection and the address.${BARRIERS[process.env.EXPO_OS ?? ''] ?? ''}`
      : 'Check your connection.',
  noSuchHost:
    provider === 'webdav'
      ? 'Check the spelling of the address. A server at home may be found only from your own network.'
      : 'This network may be blocking it.',
  insecure:
    'The server’s certificate may be self-signed, out of date or for another name, or this Wi-Fi may want you to sign in. Nothing was sent.',
  moved:
    'The server redirects it to another site, to plain http or to no WebDAV folder, and your password does not follow. Open the address in a browser, and enter the https address that it leads to.',
  signInMethod:
    'Gut Diary signs in with Basic, or with Digest and a user name in plain letters. Ask whoever runs the server for an app password, or to allow Basic.',
  unregistered:
    provider === 'drive'
      ? 'Its publisher has not registered its signing key with Google, or has not enabled Drive. Tell the publisher. WebDAV and backups still work.'
      : 'Its publisher has not set up iCloud for it. Tell the publisher. WebDAV and backups still work.',
  noPlayServices: 'Google Drive needs them. Update or enable them, or choose WebDAV.',
  busy: 'It asked us to wait, or has a fault of its own.',
  refused:
    provider === 'webdav'
      ? 'The address must be a WebDAV folder that exists and that you may write to.'
      : 'It would not do what was asked. This may pass.',
  otherAccount: 'Nothing has been sent to it. Sign back in to the account that you synced with, or move to this one.',
  emptied: 'Its files were removed there. They are uploaded again only if you say so.',
  damaged:
    'Its files were altered or cut. Add an entry on another device that syncs, or remove the files from your cloud.',
  keyMissing: 'This device no longer has the key or the sign-in.',
  device: 'Check that there is free storage.',
});

const remedies: Partial<Record<Problem, string>> = {
  signedOut: 'Sign in again',
  moved: 'Change the address',
  keyMissing: 'Set up again',
  otherAccount: 'Sync with this account',
  emptied: 'Upload again',
};

export const sync = {
  title: 'Sync',
  providers,
  problem: (problem: Problem, provider: Provider) => ({
    title: syncStatus.problems[problem],
    text: advice(provider)[problem],
  }),
  safe: 'Your diary is safe on this device.',
  intro: {
    title: 'Your diary, in your own cloud',
    text: 'Keep devices in step, and lose nothing with a lost phone. Entries are encrypted before they leave, so neither the cloud nor we can read them.',
    choose: 'Choose a cloud',
    note: 'Entries that are already on each device are all kept.',
  },
  ownDiary: 'This is about your own diary, not the sample.',
  login: {
    address: 'Server address',
    addressHint: 'On Nextcloud: Files, Files settings, WebDAV.',
    addressExample: 'https://cloud.example.com/remote.php/dav/files/you',
    user: 'User name',
    password: 'Password',
    passwordHint: 'Use an app password if your server offers one.',
    connect: 'Connect',
    notAnAddress: 'Enter the address of a WebDAV folder, without a user name or password in it.',
    notEncrypted: 'Use an https address. Plain http would send your password unprotected.',
    browser: {
      title: 'In a browser',
      text: 'The server must allow requests from this site (CORS). Nextcloud does not unless it is set up to. The phone apps need nothing of the kind.',
    },
  },
  join: {
    text: 'This cloud already holds a diary. Its code is under Settings, Sync on a device that has it. That code then also opens the backups that you make here.',
    afresh: 'I do not have the code',
    afreshTitle: 'Sync as a separate diary?',
    afreshText:
      'The diary that is there cannot be opened without its code, and is left untouched. This device will sync beside it.',
    afreshConfirm: 'Sync separately',
  },
  status: {
    on: (provider: Provider) => `Sync is on with ${providers[provider].name}`,
    running: 'Syncing…',
    syncNow: 'Sync now',
    note: 'Sync runs by itself after each change, and whenever you open the app.',
  },
  remedies,
  stuck: {
    title: syncStatus.stuck,
    text: 'Your cloud is slow or does not answer, so your latest entries may be only on this device. Keep the app open until it finishes, or make a backup.',
  },
  waiting: (until: number) => `It asked us to wait, so the next try is at ${formatTime(localMoment(until))}.`,
  damaged: (count: number) => ({
    title: `${counted(count, '# damaged file was', '# damaged files were')} refused`,
    text: 'Something in your cloud was altered or cut. It is left there and nothing is taken from it, so some entries from another device may be missing here.',
  }),
  tooNew: {
    title: 'Update Gut Diary',
    text: 'Another device syncs in a newer format. Its latest entries arrive once you update.',
  },
  otherDiary: {
    title: 'Another diary syncs here',
    text: 'It has a different recovery code. If it is yours, enter that code to bring the two together.',
    join: 'Enter its code',
    ignore: 'Leave it alone',
  },
  undecided: {
    title: 'The diary was deleted on another device',
    text({ undecidedEntries: count, wasEmptied }: SyncState) {
      const what = count ? counted(count, '# entry', '# entries') : 'something';
      return wasEmptied
        ? `What that device had is gone from here too. This one still holds ${what} that it had not seen. Sync waits for your choice.`
        : `Sync was off here at the time, so nothing has been deleted. This device holds ${what} of that diary. Sync waits for your choice.`;
    },
    keep: 'Keep and sync',
    delete: 'Delete here too',
  },
  turnOff: {
    action: 'Turn off sync',
    title: 'Turn off sync?',
    text: 'Your diary stays on this device, and its encrypted copy stays in your cloud. Delete all removes that copy only while sync is on.',
    confirm: 'Turn off',
  },
  deleting: {
    title: syncStatus.deleting,
    text: 'This device is empty already. The synced copy goes as soon as your cloud can be reached.',
    giveUp: {
      action: 'Stop trying',
      title: 'Leave the copy in your cloud?',
      text: 'It stays there, encrypted, and your other devices may keep their entries.',
      confirm: 'Leave it there',
    },
  },
};
