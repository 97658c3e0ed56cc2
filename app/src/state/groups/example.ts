import type { AnswerOf, EndpointName } from '@gut-diary/core/groups/endpoints';
import { Refusal } from '@gut-diary/core/groups/refusal';
import { DAY_MS, HOUR_MS } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import type { Call } from './client';

const ID = 'example';
const ago = (ms: number) => new Date(Date.now() - ms).toISOString();

const people = () => {
  const person = (member_id: string, nickname: string) => ({ member_id, nickname });
  return {
    bramble: person('bramble', t({ message: 'Bramble', context: 'nickname' })),
    oatcake: person('oatcake', t({ message: 'Oatcake', context: 'nickname' })),
    peppermint: person('peppermint', t({ message: 'Peppermint', context: 'nickname' })),
    slowcoach: person('slowcoach', t({ message: 'Slowcoach', context: 'nickname' })),
    me: person('me', t({ message: 'Sample', context: 'nickname' })),
  };
};

const posts = () =>
  [
    { by: 'oatcake', body: t`Clinic tomorrow. I have printed the report, so this time I will not forget half of it.` },
    { by: 'peppermint', body: t`Two good weeks! I went to the cinema and did not sit by the aisle.` },
    { by: 'slowcoach', body: t`How do you all cope with long train journeys? I have four hours on Friday.` },
    { by: 'bramble', body: t`A rough night here. No advice needed, I only wanted to tell people who know.` },
  ] as const;

const COUNTS = [
  { by: 'bramble', bowel_count: 74, gas_count: 31 },
  { by: 'oatcake', bowel_count: 41, gas_count: 96 },
  { by: 'peppermint', bowel_count: 30, gas_count: 58 },
  { by: 'slowcoach', bowel_count: 14, gas_count: 12 },
] as const;

const ANSWERS: { [Name in EndpointName]?: () => AnswerOf<Name> } = {
  listGroups: () => ({
    groups: [
      {
        ...people().me,
        id: ID,
        name: t`Example group`,
        invite_code: null,
        created_at: ago(90 * DAY_MS),
        member_count: COUNTS.length + 1,
        role: 'member',
        in_ranking: false,
      },
    ],
  }),
  listMembers: () => ({
    members: Object.values(people()).map((person, place) => ({
      ...person,
      role: place === 0 ? 'owner' : 'member',
      joined_at: ago((90 - place * 14) * DAY_MS),
      blocked: false,
    })),
  }),
  listPosts: () => ({
    next: null,
    posts: posts().map(({ by, body }, place) => ({
      ...people()[by],
      id: String(place),
      group_id: ID,
      body,
      summary: place === 1 ? { bowelCount: 19, gasCount: 12, normalDaysPct: 71 } : null,
      created_at: ago((1.3 + place * 8.6) * HOUR_MS),
      removed: false,
    })),
  }),
  readRanking: () => ({ entries: COUNTS.map(({ by, ...counts }) => ({ ...people()[by], ...counts })), waiting: 0 }),
  listBlocks: () => ({ blocks: [] }),
};

/** Stands where the server does while the sample diary is open, so that nothing of the sample can be sent. */
export const callExample: Call = async (name) => {
  const answer = ANSWERS[name];
  if (!answer) throw new Refusal('example', { status: 400 });
  return answer();
};
