// The one list from which the server's routes and guards, the OpenAPI document and the app's calls are made.
import type * as z from 'zod';
import * as send from './requests';
import * as get from './responses';

export const API_ROOT = '/v1';

export interface Endpoint {
  summary: string;
  route: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
  /** "token" is anyone registered; "member" and "owner" are those of the group in the path. */
  access: 'anyone' | 'token' | 'member' | 'owner';
  /** Needs a subscription. Reading, leaving, erasing and keeping safe never do. */
  premium?: true;
  /** Answers 201 when it has made something. */
  creates?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
}

export const PATH_PARAMETERS = { id: send.id, post_id: send.id, member_id: send.id, month: send.month };

// prettier-ignore
export const ENDPOINTS = {
  health: { route: 'GET /health', access: 'anyone', response: get.health,
    summary: 'Whether the database answers and live events arrive' },
  about: { route: 'GET /about', access: 'anyone', response: get.about,
    summary: "The operator's contact address" },

  register: { route: 'POST /members', access: 'anyone', creates: true, response: get.credentials,
    summary: 'Become a member' },
  renewToken: { route: 'POST /tokens', access: 'anyone', body: send.renewal, response: get.renewed,
    summary: 'Replace the token' },
  reportSubscription: { route: 'PUT /me/subscription', access: 'token', body: send.subscription,
    summary: 'Say when the subscription ends' },
  eraseMe: { route: 'DELETE /me', access: 'token',
    summary: 'Leave all groups, and erase the member, posts and counts' },

  listGroups: { route: 'GET /groups', access: 'token', response: get.groups,
    summary: 'My groups' },
  createGroup: { route: 'POST /groups', access: 'token', premium: true, creates: true,
    body: send.newGroup, response: get.group,
    summary: 'Create a group, and own it; the same id again answers 200 with the first group' },
  joinGroup: { route: 'POST /memberships', access: 'token', premium: true, creates: true,
    body: send.newMembership, response: get.group,
    summary: 'Join a group by its code' },
  readGroup: { route: 'GET /groups/:id', access: 'member', response: get.group,
    summary: 'One of my groups' },
  rename: { route: 'PUT /groups/:id/nickname', access: 'member', body: send.newNickname,
    summary: 'Change my nickname in a group' },
  leaveGroup: { route: 'DELETE /groups/:id/membership', access: 'member',
    summary: 'Leave a group, and erase my posts and counts in it' },
  replaceCode: { route: 'POST /groups/:id/invite-code', access: 'owner', response: get.group,
    summary: 'Replace the invite code' },
  listMembers: { route: 'GET /groups/:id/members', access: 'member', response: get.members,
    summary: 'The members, longest-standing first' },
  removeMember: { route: 'DELETE /groups/:id/members/:member_id', access: 'owner',
    summary: 'Remove a member with their posts and counts, and replace the invite code' },

  listPosts: { route: 'GET /groups/:id/posts', access: 'member', query: send.page, response: get.postPage,
    summary: 'A page of posts, newest first' },
  addPost: { route: 'POST /groups/:id/posts', access: 'member', premium: true, creates: true,
    body: send.newPost, response: get.post,
    summary: 'Post; the same id again answers 200 with the first post' },
  removePost: { route: 'DELETE /groups/:id/posts/:post_id', access: 'member',
    summary: "Remove my post or, as the owner, anyone's; one that has not yet arrived will never appear" },

  report: { route: 'POST /groups/:id/reports', access: 'member', creates: true, body: send.newReport,
    summary: 'Report a post or a member to the operator' },
  block: { route: 'PUT /groups/:id/blocks/:member_id', access: 'member',
    summary: "Hide a fellow member's posts and figures from me, in every group" },
  listBlocks: { route: 'GET /me/blocks', access: 'token', response: get.blocks,
    summary: 'Those whom I have blocked' },
  unblock: { route: 'DELETE /me/blocks/:member_id', access: 'token',
    summary: 'Lift a block' },

  joinRanking: { route: 'PUT /groups/:id/ranking', access: 'member', premium: true,
    summary: "Take part in a group's ranking" },
  leaveRanking: { route: 'DELETE /groups/:id/ranking', access: 'member',
    summary: 'Stop taking part, and erase my counts' },
  shareCounts: { route: 'PUT /groups/:id/ranking/:month', access: 'member', premium: true, body: send.counts,
    summary: 'Give my two counts for a finished month' },
  readRanking: { route: 'GET /groups/:id/ranking/:month', access: 'member', response: get.ranking,
    summary: "A month's counts" },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
export type EndpointOf<Name extends EndpointName> = (typeof ENDPOINTS)[Name];

type NamesIn<Route> = Route extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | NamesIn<Tail>
    : Rest
  : never;

export type PathOf<Name extends EndpointName> = Record<NamesIn<EndpointOf<Name>['route']>, string>;

/** The path's parameters by name, beside `body` and `query` where the endpoint has them. */
export type InputOf<Name extends EndpointName> = PathOf<Name> &
  (EndpointOf<Name> extends { body: infer Schema } ? { body: z.input<Schema> } : unknown) &
  (EndpointOf<Name> extends { query: infer Schema } ? { query?: z.input<Schema> } : unknown);

export type AnswerOf<Name extends EndpointName> =
  EndpointOf<Name> extends { response: infer Schema } ? z.output<Schema> : void;

export function routeOf({ route }: Endpoint): { method: string; path: string } {
  const [method = '', path = ''] = route.split(' ');
  return { method, path };
}

/** The method, address and JSON text of a call. */
export function requestFor<Name extends EndpointName>(name: Name, input: InputOf<Name>) {
  const { method, path } = routeOf(ENDPOINTS[name]);
  const { body, query = {}, ...parameters } = input as { body?: unknown; query?: object };
  const filled = path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String((parameters as Record<string, unknown>)[key])),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return {
    method,
    url: `${API_ROOT}${filled}${search && `?${search}`}`,
    body: body ? JSON.stringify(body) : undefined,
  };
}
