import type { Problem, Provider } from '@gut-diary/core/sync/cloud';
import { t } from '@lingui/core/macro';

function signIn(provider: Provider): string {
  if (provider === 'icloud') return t`Sign in to iCloud in the Settings app, and allow Gut Diary to use it.`;
  if (provider === 'drive') return t`Sign in to Google, and allow Gut Diary its own folder in Drive.`;
  return process.env.EXPO_OS === 'web'
    ? t`The server did not accept the user name and password. If it uses Digest, it must also show this site its WWW-Authenticate header (CORS).`
    : t`The server did not accept the user name and password.`;
}

function reach(provider: Provider): string {
  if (provider !== 'webdav') return t`Check your connection.`;
  if (process.env.EXPO_OS === 'web')
    return t`Check your connection and the address. A browser also needs a trusted certificate, and the server to allow this site (CORS), which many do not.`;
  return process.env.EXPO_OS === 'ios'
    ? t`Check your connection and the address. For a server at home, allow Local Network for Gut Diary in the Settings app.`
    : t`Check your connection and the address.`;
}

/** What follows the problem's title. */
export const adviceFor = (problem: Problem, provider: Provider): string =>
  ({
    signedOut: signIn(provider),
    full: t`Free some space there, and sync will carry on.`,
    unreachable: reach(provider),
    noSuchHost:
      provider === 'webdav'
        ? t`Check the spelling of the address. A server at home may be found only from your own network.`
        : t`This network may be blocking it.`,
    insecure: t`The server’s certificate may be self-signed, out of date or for another name, or this Wi-Fi may want you to sign in. Nothing was sent.`,
    moved: t`The server redirects it to another site, to plain http or to no WebDAV folder, and your password does not follow. Open the address in a browser, and enter the https address that it leads to.`,
    signInMethod: t`Gut Diary signs in with Basic, or with Digest and a user name in plain letters. Ask whoever runs the server for an app password, or to allow Basic.`,
    unregistered:
      provider === 'drive'
        ? t`Its publisher has not registered its signing key with Google, or has not enabled Drive. Tell the publisher. WebDAV and backups still work.`
        : t`Its publisher has not set up iCloud for it. Tell the publisher. WebDAV and backups still work.`,
    noPlayServices: t`Google Drive needs them. Update or enable them, or choose WebDAV.`,
    busy: t`It asked us to wait, or has a fault of its own.`,
    refused:
      provider === 'webdav'
        ? t`The address must be a WebDAV folder that exists and that you may write to.`
        : t`It would not do what was asked. This may pass.`,
    otherAccount: t`Nothing has been sent to it. Sign back in to the account that you synced with, or move to this one.`,
    emptied: t`Its files were removed there. They are uploaded again only if you say so.`,
    damaged: t`Its files were altered or cut. Add an entry on another device that syncs, or remove the files from your cloud.`,
    keyMissing: t`This device no longer has the key or the sign-in.`,
    device: t`Check that there is free storage.`,
  })[problem];

/** The name of the button that puts a problem right, where setting up again can. */
export function remedyFor(problem: Problem): string | undefined {
  const remedies: Partial<Record<Problem, string>> = {
    signedOut: t`Sign in again`,
    moved: t`Change the address`,
    keyMissing: t`Set up again`,
    otherAccount: t`Sync with this account`,
    emptied: t`Upload again`,
  };
  return remedies[problem];
}
