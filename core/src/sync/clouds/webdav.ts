import { XMLParser } from 'fast-xml-parser';
import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod';
import { SyncError, type Cloud } from '../cloud';
import { failureOf, isOk, type Http, type HttpReply } from './http';
import { createWebDavApi, type WebDavLogin } from './webdavApi';

export type { WebDavLogin };

export type AddressFault = 'notAnAddress' | 'notEncrypted';

const FOLDER = 'gut-diary/';
const NAMES_ONLY = '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>';

const ADDRESS = /^(?:(https?):\/\/)?((?:[^\s/:@?#[\]]+|\[[\d:a-f]+\])(?::\d{1,5})?)(\/[^?#]*)?$/i;
const THIS_DEVICE = /^(localhost|127\.0\.0\.1|\[::1\])(:|$)/i;

/** Tidies a typed address. Plain http would send the password in the clear, so it serves for this device only. */
export function readAddress(typed: string): { address: string } | AddressFault {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return 'notAnAddress';
  if (scheme.toLowerCase() === 'http' && !THIS_DEVICE.test(host)) return 'notEncrypted';
  return { address: `${scheme}://${host}`.toLowerCase() + path.replaceAll(' ', '%20').replace(/\/*$/, '/') };
}

const xml = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (tag) => tag === 'response',
});

const listingSchema = z.object({ multistatus: z.object({ response: z.array(z.object({ href: z.string() })) }) });

function namesIn(reply: HttpReply): string[] {
  const text = strFromU8(reply.body);
  try {
    // Without validation a listing that broke off would pass for a shorter one.
    const { multistatus } = listingSchema.parse(xml.parse(text, true));
    return multistatus.response.flatMap(({ href }) => href.replaceAll(/%2d/gi, '-').split('/').at(-1) || []);
  } catch {
    throw new SyncError('refused');
  }
}

export function webDavCloud(http: Http, login: WebDavLogin): Cloud {
  const account = `${login.user} ${login.address}`;
  const call = createWebDavApi(http, login);

  const find = (path: string, depth: '0' | '1') =>
    call('PROPFIND', path, { depth, 'content-type': 'application/xml' }, strToU8(NAMES_ONLY));

  async function list(): Promise<string[]> {
    const folder = await find(FOLDER, '1');
    if (folder.status === 207) return namesIn(folder);
    // The folder is made by the first save. Until then, its parent tells a new account from a wrong address.
    const parent = folder.status === 404 ? await find('', '0') : folder;
    if (parent.status !== 207) throw failureOf(parent);
    return [];
  }

  return {
    account: async () => account,

    async save(name, bytes) {
      const put = () => call('PUT', FOLDER + name, { 'content-type': 'application/octet-stream' }, bytes);
      let reply = await put();
      // A missing folder is 409 by the standard, 404 on Nextcloud and rclone, and 403 on Apache.
      if ([403, 404, 409].includes(reply.status)) {
        await call('MKCOL', FOLDER);
        reply = await put();
      }
      if (!isOk(reply)) throw failureOf(reply);
      return name;
    },

    // Few servers offer change tokens, and compaction keeps the listing short.
    fetchChanges: async () => ({
      whole: true,
      added: (await list()).map((name) => ({ ref: name, name })),
      removed: [],
      token: null,
    }),

    async read(ref) {
      const reply = await call('GET', FOLDER + ref);
      if (reply.status === 404) return null;
      if (!isOk(reply)) throw failureOf(reply);
      return reply.body;
    },

    async delete(refs) {
      for (const ref of refs) {
        const reply = await call('DELETE', FOLDER + ref);
        if (!isOk(reply) && reply.status !== 404) throw failureOf(reply);
      }
    },
  };
}
