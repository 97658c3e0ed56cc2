import type { AnswerOf, EndpointName, EndpointOf, PathOf } from '@gut-diary/core/groups/endpoints';
import type * as z from 'zod';
import type { Caller, Membership } from '../access';
import type { Db } from '../db/store';
import type { Hub } from '../live/hub';
import type { Settings } from '../settings';

export interface Services {
  database: () => Promise<Db>;
  hub: Hub;
  settings: Settings;
  now: () => Date;
}

export interface Context extends Pick<Services, 'hub' | 'settings'> {
  /** For a change to a group, other than a post, a transaction that holds the group's lock. */
  db: Db;
  now: Date;
  /** The caller's address, as rate limits count it. */
  network: string;
  /** Says that nothing was made, since an earlier call had done it. */
  repeated: () => void;
}

interface Granted {
  anyone: unknown;
  token: { me: Caller };
  member: { me: Caller; membership: Membership };
  owner: Granted['member'];
}

type Parsed<Name extends EndpointName, Part extends 'body' | 'query'> =
  EndpointOf<Name> extends Record<Part, infer Schema> ? Record<Part, z.output<Schema>> : unknown;

type Call<Name extends EndpointName> = Context & { path: PathOf<Name> } & Parsed<Name, 'body'> &
  Parsed<Name, 'query'> &
  Granted[EndpointOf<Name>['access']];

/** A handler runs only once the input is valid and the caller has the endpoint's access. */
export type Handlers = { [Name in EndpointName]: (call: Call<Name>) => Promise<AnswerOf<Name>> };
