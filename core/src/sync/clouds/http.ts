import { SyncError } from '../cloud';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array;
  /** With 'manual', a redirect is the reply. */
  redirect?: 'manual';
}

export interface HttpReply {
  status: number;
  /** By their names in lower case. */
  headers: Partial<Record<string, string>>;
  body: Uint8Array;
}

/** Rejects when no whole reply arrives: with a `SyncError` where it knows why. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export const send = (http: Http, request: HttpRequest): Promise<HttpReply> =>
  http(request).catch((error: unknown) => {
    throw error instanceof SyncError ? error : new SyncError('unreachable');
  });

export const isOk = ({ status }: HttpReply): boolean => status >= 200 && status < 300;

/** What a status means on any server. */
export function failureOf({ status, headers }: HttpReply): SyncError {
  if (status === 401) return new SyncError('signedOut');
  if (status === 507 || status === 413) return new SyncError('full');
  if (status === 408 || status === 423 || status === 429 || status >= 500)
    return new SyncError('busy', (Number(headers['retry-after']) || 0) * 1000);
  return new SyncError('refused');
}
