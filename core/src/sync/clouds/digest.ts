// HTTP Digest authentication: RFC 7616.
import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

/** Gives a request's Authorization header. `target` is its path and query. */
export type Signer = (method: string, target: string) => string;

const HASHES = new Map([
  ['MD5', md5],
  ['SHA-256', sha256],
]);

const PARAMETER = /([\w-]+)\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*))/g;

const quoted = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`;

function parametersOf(challenge: string): Partial<Record<string, string>> {
  const pairs = [...challenge.matchAll(PARAMETER)].map(([, name = '', text, token]) => [
    name.toLowerCase(),
    token ?? text?.replace(/\\(.)/g, '$1'),
  ]);
  // The first of a name counts, since another scheme's challenge may follow.
  return Object.fromEntries(pairs.reverse());
}

function signerFor(challenge: string, user: string, password: string): Signer | [] {
  const { realm = '', nonce, opaque, qop, algorithm = 'MD5' } = parametersOf(challenge);
  const hasher = HASHES.get(algorithm.toUpperCase());
  // Android sends only ASCII in a header.
  if (!hasher || !nonce || (qop && !/\bauth\b(?!-)/.test(qop)) || /[^ -~]/.test(user + realm)) return [];
  const hash = (...parts: string[]) => bytesToHex(hasher(strToU8(parts.join(':'))));
  let count = 0;

  return (method, uri) => {
    const nc = (++count).toString(16).padStart(8, '0');
    // A random one would hide the password from the server, which was offered it outright in the first request.
    const cnonce = hash(nonce, nc);
    const counted = qop ? [nc, cnonce, 'auth'] : [];
    const response = hash(hash(user, realm, password), nonce, ...counted, hash(method, uri));
    const texts = { username: user, realm, nonce, uri, response, opaque, cnonce: qop && cnonce };
    const fields = Object.entries(texts).flatMap(([name, text]) =>
      text === undefined ? [] : `${name}=${quoted(text)}`,
    );
    return `Digest ${fields.join(', ')}, algorithm=${algorithm}${qop ? `, qop=auth, nc=${nc}` : ''}`;
  };
}

/** For the first Digest challenge of a WWW-Authenticate header that can be answered. */
export const digestSigner = (challenges: string, user: string, password: string): Signer | undefined =>
  challenges
    .split(/(?:^|,)\s*digest\s/i)
    .slice(1)
    .flatMap((challenge) => signerFor(challenge, user, password))[0];
