// Stands in for Drive v3 and its sign-in, with their documented paging and errors. It has never been compared with Google's.
const MULTIPART_BYTES = 5_000_000;
const PAGE_SIZES = [200, 0, 7];

const reply = (status, body = '') => ({
  status,
  headers: {},
  body: body instanceof Uint8Array ? body : Buffer.from(JSON.stringify(body)),
});

const failure = (code, reason) =>
  reply(code, { error: { code, message: reason, errors: [{ domain: 'global', reason }] } });

function readMultipart(type, body) {
  const [, boundary] = /^multipart\/related; boundary=(.{1,70})$/.exec(type);
  const [before, ...parts] = `\r\n${Buffer.from(body).toString('latin1')}`.split(`\r\n--${boundary}`);
  if (before || parts.length !== 3 || parts[2] !== '--') throw new Error('Malformed multipart body');
  const [metadata, bytes] = parts.map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
  return { ...JSON.parse(metadata), bytes: new Uint8Array(Buffer.from(bytes, 'latin1')) };
}

export function driveDouble() {
  const drives = {};
  const tokens = new Map();
  const double = { user: 'first', condition: null, requests: 0, uploaded: 0, tokenEra: 0 };
  let cachedToken = null;
  let pages = 0;
  let lastId = 0;

  const driveOf = (user) => (drives[user] ??= { files: new Map(), changes: [] });

  function page(items, start) {
    const size = items.length - start > 7 ? PAGE_SIZES[pages++ % PAGE_SIZES.length] : 7;
    return { items: items.slice(start, start + size), next: start + size < items.length ? start + size : null };
  }

  function remove(drive, fileId) {
    drive.files.delete(fileId);
    drive.changes.push({ fileId, removed: true });
  }

  function serve(user, { method, url, headers, body }) {
    const drive = driveOf(user);
    const { origin, pathname, searchParams } = new URL(url);
    const query = Object.fromEntries(searchParams);
    const tokenAt = (position) => `${double.tokenEra}/${position}`;
    const inAppData = query.spaces === 'appDataFolder';
    if (origin !== 'https://www.googleapis.com' || Number(query.pageSize) > 1000) return failure(400, 'invalid');

    switch (`${method} ${pathname}`) {
      case 'GET /drive/v3/about':
        return query.fields ? reply(200, { user: { permissionId: user } }) : failure(400, 'required');
      case 'GET /drive/v3/changes/startPageToken':
        return reply(200, { startPageToken: tokenAt(drive.changes.length) });
      case 'GET /drive/v3/files': {
        const { items, next } = page(inAppData ? [...drive.files] : [], Number(query.pageToken ?? 0));
        const files = items.map(([id, { name }]) => ({ id, name }));
        return reply(200, { files, nextPageToken: next?.toString() });
      }
      case 'GET /drive/v3/changes': {
        const [era, start] = query.pageToken.split('/').map(Number);
        if (era !== double.tokenEra) return failure(400, 'invalid');
        const { items: changes, next } = page(inAppData ? drive.changes : [], start);
        if (next !== null) return reply(200, { changes, nextPageToken: tokenAt(next) });
        return reply(200, { changes, newStartPageToken: tokenAt(drive.changes.length) });
      }
      case 'POST /upload/drive/v3/files': {
        if (query.uploadType !== 'multipart' || body.length > MULTIPART_BYTES) return failure(400, 'badRequest');
        if (double.condition === 'full') return failure(403, 'storageQuotaExceeded');
        const { name, parents, bytes } = readMultipart(headers['content-type'], body);
        if (parents?.[0] !== 'appDataFolder') return failure(403, 'insufficientPermissions');
        const id = `id_${++lastId}`;
        drive.files.set(id, { name, bytes });
        drive.changes.push({ fileId: id, removed: false, file: { name } });
        if (double.condition === 'replyLost') throw new TypeError('Network request failed');
        return reply(200, { id });
      }
    }
    const id = pathname.replace('/drive/v3/files/', '');
    if (!drive.files.has(id)) return failure(404, 'notFound');
    if (method === 'GET') return reply(200, query.alt === 'media' ? drive.files.get(id).bytes : { id });
    remove(drive, id);
    return reply(204);
  }

  return Object.assign(double, {
    expireAccessTokens: () => tokens.clear(),
    eraseFolder: () => [...driveOf(double.user).files.keys()].forEach((id) => remove(driveOf(double.user), id)),

    signIn: {
      async accessToken() {
        if (double.condition === 'signedOut') return null;
        if (cachedToken?.user !== double.user) {
          cachedToken = { user: double.user, text: `token-${++lastId}` };
          tokens.set(`Bearer ${cachedToken.text}`, double.user);
        }
        return cachedToken.text;
      },
      discardToken: async () => void (cachedToken = null),
    },

    async http(request) {
      double.requests++;
      double.uploaded += request.body?.length ?? 0;
      if (double.condition === 'offline') throw new TypeError('Network request failed');
      const user = tokens.get(request.headers.authorization);
      if (!user || double.condition === 'signedOut') return failure(401, 'authError');
      return double.condition === 'throttled' ? failure(403, 'userRateLimitExceeded') : serve(user, request);
    },
  });
}
