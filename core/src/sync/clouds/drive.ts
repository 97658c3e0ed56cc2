import { concatBytes } from '@noble/ciphers/utils.js';
import { strToU8 } from 'fflate';
import * as z from 'zod';
import type { Changes, Cloud } from '../cloud';
import { answer, createDriveApi, driveFailure, type DriveSignIn } from './driveApi';
import { createFeed } from './feed';
import { isOk, type Http } from './http';

const PAGES = 'spaces=appDataFolder&pageSize=1000';
const FILE_FIELDS = 'fields=nextPageToken,files(id,name)';
const CHANGE_FIELDS = 'fields=nextPageToken,newStartPageToken,changes(fileId,removed,file(name))';

const createdSchema = z.object({ id: z.string() });
const startSchema = z.object({ startPageToken: z.string() });
const filesSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(z.object({ id: z.string(), name: z.string() })),
});
const changesSchema = z.object({
  nextPageToken: z.string().optional(),
  newStartPageToken: z.string().optional(),
  changes: z.array(
    z.object({ fileId: z.string(), removed: z.boolean(), file: z.object({ name: z.string() }).optional() }),
  ),
});

const atPage = (token?: string) => (token ? `&pageToken=${encodeURIComponent(token)}` : '');
const filePath = (ref: string) => `/drive/v3/files/${encodeURIComponent(ref)}`;

/** Google Drive's hidden folder for this app. */
export function driveCloud(http: Http, signIn: DriveSignIn): Cloud {
  const { account, call } = createDriveApi(http, signIn);

  async function everything(): Promise<Changes> {
    // Taken first, so that whatever changes during the listing comes in the next feed.
    const { startPageToken } = answer(startSchema, await call('GET', '/drive/v3/changes/startPageToken'));
    const feed = createFeed();
    let page: string | undefined;
    do {
      const reply = answer(filesSchema, await call('GET', `/drive/v3/files?${PAGES}&${FILE_FIELDS}${atPage(page)}`));
      for (const { id, name } of reply.files) feed.add({ ref: id, name });
      page = reply.nextPageToken;
    } while (page);
    return { ...feed.result(), whole: true, token: startPageToken };
  }

  async function since(token: string): Promise<Changes> {
    const feed = createFeed();
    for (let page = token; ;) {
      const reply = await call('GET', `/drive/v3/changes?${PAGES}&${CHANGE_FIELDS}${atPage(page)}`);
      if ([400, 404, 410].includes(reply.status)) return everything();
      const { changes, nextPageToken, newStartPageToken = page } = answer(changesSchema, reply);
      for (const { fileId, removed, file } of changes) {
        if (removed) feed.remove(fileId);
        else if (file) feed.add({ ref: fileId, name: file.name });
      }
      if (!nextPageToken) return { ...feed.result(), whole: false, token: newStartPageToken };
      page = nextPageToken;
    }
  }

  return {
    account,

    async save(name, bytes) {
      // The name's random part cannot turn up after a line break in the bytes, and fits a boundary's 70 characters.
      const boundary = name.slice(-32);
      const part = (type: string) => `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
      const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
      const body = concatBytes(
        strToU8(`${part('application/json; charset=UTF-8')}${metadata}\r\n${part('application/octet-stream')}`),
        bytes,
        strToU8(`\r\n--${boundary}--`),
      );
      const type = `multipart/related; boundary=${boundary}`;
      const reply = await call('POST', '/upload/drive/v3/files?uploadType=multipart&fields=id', { type, body });
      return answer(createdSchema, reply).id;
    },

    fetchChanges: (token) => (token ? since(token) : everything()),

    async read(ref) {
      const reply = await call('GET', `${filePath(ref)}?alt=media`);
      if (reply.status === 404) return null;
      if (!isOk(reply)) throw driveFailure(reply);
      return reply.body;
    },

    async delete(refs) {
      for (const ref of refs) {
        const reply = await call('DELETE', filePath(ref));
        if (!isOk(reply) && reply.status !== 404) throw driveFailure(reply);
      }
    },
  };
}
