import type { AnswerOf, EndpointName } from '@gut-diary/core/groups/endpoints';
import { Refusal } from '@gut-diary/core/groups/refusal';
import { DAY_MS, HOUR_MS } from '@gut-diary/core/time/moment';
import { exampleGroup } from '@/text/groups';
import type { Call } from './client';

const ID = 'example';
const { me, nicknames, posts } = exampleGroup;
const ago = (ms: number) => new Date(Date.now() - ms).toISOString();
const person = (nickname: string) => ({ member_id: nickname, nickname });

const COUNTS = [
  { ...person(nicknames.bramble), bowel_count: 74, gas_count: 31 },
  { ...person(nicknames.oatcake), bowel_count: 41, gas_count: 96 },
  { ...person(nicknames.peppermint), bowel_count: 30, gas_count: 58 },
  { ...person(nicknames.slowcoach), bowel_count: 14, gas_count: 12 },
];

const ANSWERS: { [Name in EndpointName]?: () => AnswerOf<Name> } = {
  listGroups: () => ({
    groups: [
      {
        ...person(me),
        id: ID,
        name: exampleGroup.name,
        invite_code: null,
        created_at: ago(90 * DAY_MS),
        member_count: COUNTS.length + 1,
        role: 'member',
        in_ranking: false,
      },
    ],
  }),
  listMembers: () => ({
    members: [...Object.values(nicknames), me].map((nickname, place) => ({
      ...person(nickname),
      role: place === 0 ? 'owner' : 'member',
      joined_at: ago((90 - place * 14) * DAY_MS),
      blocked: false,
    })),
  }),
  listPosts: () => ({
    next: null,
    posts: posts.map(({ by, body }, place) => ({
      ...person(nicknames[by]),
      id: String(place),
      group_id: ID,
      body,
      summary: place === 1 ? { bowelCount: 19, gasCount: 12, normalDaysPct: 71 } : null,
      created_at: ago((1.3 + place * 8.6) * HOUR_MS),
      removed: false,
    })),
  }),
  readRanking: () => ({ entries: COUNTS, waiting: 0 }),
  listBlocks: () => ({ blocks: [] }),
};

/** Stands where the server does while the sample diary is open, so that nothing of the sample can be sent. */
export const callExample: Call = async (name) => {
  const answer = ANSWERS[name];
  if (!answer) throw new Refusal('example', exampleGroup.readOnly, 400);
  return answer();
};
