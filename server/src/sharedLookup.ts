import { setTimeout as sleep } from 'node:timers/promises';
import { inArray, or } from 'drizzle-orm';
import { members } from './db/schema';
import type { Services } from './handlers/handler';
import { hashOf } from './secrets';

export const SECRETS_A_LOOKUP = 500;
const GATHER_MS = 100;

export type SecretKind = 'token' | 'renewal';
type Standing = 'valid' | 'expired' | 'unknown';

/** Secrets wait a moment and share one query, so a flood of any size costs ten queries a second at most. */
export function sharedLookup({ database, now }: Pick<Services, 'database' | 'now'>) {
  const waiting = new Set<string>();
  let lookup: Promise<Map<string, Standing>> | null = null;

  async function lookUpWaiting() {
    await sleep(GATHER_MS);
    const hashes = [...waiting];
    waiting.clear();
    lookup = null;

    const db = await database();
    const found = await db
      .select()
      .from(members)
      .where(or(inArray(members.token_hash, hashes), inArray(members.renewal_hash, hashes)));
    const standings = new Map<string, Standing>();
    for (const { token_hash, token_expires_at, renewal_hash } of found) {
      standings.set(`token ${token_hash}`, token_expires_at > now().toISOString() ? 'valid' : 'expired');
      standings.set(`renewal ${renewal_hash}`, 'valid');
    }
    return standings;
  }

  return async (kind: SecretKind, secret: string): Promise<Standing> => {
    if (waiting.size >= SECRETS_A_LOOKUP) return 'unknown';
    const hash = hashOf(secret);
    waiting.add(hash);
    lookup ??= lookUpWaiting();
    return (await lookup).get(`${kind} ${hash}`) ?? 'unknown';
  };
}
