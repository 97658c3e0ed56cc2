import type { Figure } from '@gut-diary/core/groups/ranking';
import type { ReportReason } from '@gut-diary/core/groups/requests';
import { counted } from './common';
import { formatNumber } from './format';

const members = (count: number) => counted(count, '# member', '# members');

export const groups = {
  title: 'Groups',
  failed: 'That did not work. Try again.',
  offline: 'Offline — showing saved posts',
  nothingSaved: { title: 'You are offline', text: 'Nothing is saved here yet. It will appear once you are connected.' },
  unavailable: {
    title: 'Group unavailable',
    text: 'You may no longer be a member. Your diary is not affected.',
    back: 'Back to groups',
  },
  banned: {
    title: 'You have been banned from groups',
    text: 'The operator found that the group rules were broken, and erased your posts and counts. If that is a mistake, write to them. Your diary is not affected.',
    subscription: { title: 'Subscription', detail: 'It goes on until you cancel it' },
  },
  notSetUp: { title: 'Groups are not set up', text: 'This build of the app has no group server.' },

  list: {
    emptyTitle: 'People who understand',
    emptyText: 'Start a private group, or join one with a code. You take part under a nickname, with no account.',
    privacyTitle: 'Your diary stays on this device',
    privacy: 'A group sees your nickname, your posts, and only the figures that you choose to share.',
    create: 'Create',
    join: 'Join by code',
    detail: (count: number, isOwner: boolean) => (isOwner ? `${members(count)} · you are the owner` : members(count)),
  },

  form: {
    create: { title: 'Create a group', label: 'Group name', hint: 'Members will see it.', submit: 'Create group' },
    join: {
      title: 'Join a group',
      label: 'Invite code',
      hint: '8 letters and digits, from the owner.',
      submit: 'Join',
    },
    nickname: 'Nickname',
    nicknameHint: 'All that the group knows you by. It need not be your name.',
  },

  feed: {
    label: 'Posts',
    ranking: 'Ranking',
    about: 'Members and invite code',
    emptyTitle: 'No posts yet',
    emptyText: 'Say hello, or tell the group how your week has been.',
    older: 'Show older posts',
    you: (nickname: string) => `${nickname} (you)`,
    options: (nickname: string) => `Options for post by ${nickname}`,
  },

  summary: {
    title: 'My month so far',
    stools: (count: number) => counted(count, 'stool', 'stools'),
    gas: (count: number) => counted(count, 'gas episode', 'gas episodes'),
    normalDays: 'normal days',
    unknown: '–',
  },

  composer: {
    label: 'Write a post',
    post: 'Post',
    attach: 'Attach my month summary',
    preview: 'Summary to attach',
    left: (count: number) => counted(count, '# character left', '# characters left'),
    over: (count: number) => counted(count, '# character too many', '# characters too many'),
    oneAtATime: 'One post is waiting to be sent. Edit or discard it first, or wait until it has gone.',
  },

  draft: {
    sending: 'Sending',
    waiting: 'Waiting to be sent',
    refused: 'Not posted',
    elsewhere: (groupName: string) => `For ${groupName}`,
    edit: 'Edit draft',
    discard: 'Discard draft',
  },

  rules: {
    title: 'Group rules',
    items: [
      'Be kind. Abuse, hate, threats and sexual content are not tolerated. Frank talk about bowels is welcome.',
      'Share what happened to you. Do not diagnose others, or tell them to stop a treatment.',
      'No selling, spam or miracle cures.',
      'What is said in the group stays in the group.',
    ],
    enforcement:
      'You can report or block anyone. Reports are reviewed within 24 hours, and those who break the rules are banned. Posts are stored on our server, where the operator can read them.',
    accept: 'Accept and post',
    contact: 'Contact the operator',
    noMailApp: 'No mail app could be opened.',
  },

  actions: {
    postTitle: (nickname: string) => `Post by ${nickname}`,
    memberOptions: (nickname: string) => `Options for ${nickname}`,
    deletePost: { label: 'Delete post', text: 'It will be erased for everyone.', done: 'Post deleted' },
    removePost: { label: 'Remove post', text: 'It will be erased for everyone.', done: 'Post removed' },
    block: {
      label: 'Block member',
      text: 'You will no longer see their posts or figures in any group. They are not told. You can undo this in Settings, under Groups.',
      done: 'Blocked',
    },
    removeMember: {
      label: 'Remove member',
      text: 'Their posts and counts in this group will be erased. The invite code changes, so that they cannot come back with it.',
      done: 'Member removed',
    },
    report: {
      post: 'Report post',
      member: 'Report member',
      text: 'What is wrong? The operator reviews every report, and the member is not told who made it.',
      done: 'Reported. Thank you',
      reasons: {
        abuse: 'Abuse or harassment',
        dangerous: 'Dangerous advice',
        spam: 'Spam or selling',
        other: 'Something else',
      } satisfies Record<ReportReason, string>,
    },
  },

  invite: {
    title: 'Invite code',
    note: 'Anyone with this code can join and read the posts.',
    askOwner: 'To invite someone, ask the owner for the code.',
    share: 'Share code',
    copied: 'Invitation copied',
    message: (groupName: string, code: string) =>
      `Join "${groupName}" in Gut Diary. Open Groups, choose Join by code, and enter ${code}`,
    replace: 'New code',
    replaceText: 'The present code will stop working. Members stay in the group.',
    replaceConfirm: 'Replace the code',
  },

  about: {
    members,
    more: 'Show more members',
    owner: 'Owner',
    blocked: 'Blocked',
    joined: (date: string) => `Joined ${date}`,
    leave: 'Leave group',
    leaveNamed: (groupName: string) => `Leave ${groupName}`,
    leaveText: 'Your posts and counts in this group will be erased.',
    handOver: 'The longest-standing member will become the owner.',
    closes: 'You are the only member, so the group will close.',
    left: 'You left the group',
  },

  settings: {
    nicknameHint: 'Offered when you create or join a group.',
    nicknameIn: 'Use it in',
    nicknameSaved: 'Nickname saved',
    notRenamed: (groupName: string, reason: string) => `Not changed in ${groupName}. ${reason}`,
    yours: 'Your groups',
    leave: 'Leave',
    as: (nickname: string) => `As ${nickname}`,
    blocked: 'Blocked members',
    unblock: 'Unblock',
    unblockNamed: (nickname: string) => `Unblock ${nickname}`,
    leaveAll: 'Leave all groups',
    leaveAllDetail: 'Erases your nickname, posts and counts from the server',
    leaveAllText:
      'Your membership, posts and counts will be erased from the server. If you are offline, that happens when you are next connected. Your diary stays, and a subscription is not cancelled.',
    leaveAllConfirm: 'Leave and erase',
    leftAll: 'You left all groups',
    erasing: 'You have left. Your posts will be erased from the server as soon as it can be reached.',
  },
};

interface Award {
  title: string;
  measure: string;
  unit: string;
  /** What the whole group's total amounts to. */
  likeness: (total: number) => string;
}

const about = (count: number, one: string, other: string) => counted(Math.round(count * 10) / 10, one, other);

export const ranking = {
  title: 'Ranking',
  heading: (month: string) => `The ${month} Throne Awards`,
  joke: 'These figures are jokes, not measurements: 0.2 kg and 2.5 m of paper a stool, and 15 W an episode of gas. More is not better, and neither is less.',
  takePart: 'Take part in the ranking',
  takePartDetail:
    'Shares two counts for each finished month, stools and gas, with this group. Turning it off erases them.',
  countsErased: 'Your counts were erased',
  emptyTitle: 'The podium is empty',
  emptyText: 'Figures for last month appear here from day 1, for the members who take part.',
  nothingLogged: (month: string) => `You logged no stool or gas in ${month}, so you have no place.`,
  waiting: (count: number) =>
    counted(count, '# more member appears if their figures arrive.', '# more members appear if their figures arrive.'),
  amount: (value: number, unit: string) => `${formatNumber(value)} ${unit}`,
  place: (place: number, nickname: string, amount: string) => `Place ${place}, ${nickname}, ${amount}`,
  awards: {
    kilograms: {
      title: 'The Heavyweight',
      measure: 'Total weight',
      unit: 'kg',
      likeness: (total) => `Together you are lighter by ${about(total / 4, '# house cat', '# house cats')}.`,
    },
    metres: {
      title: 'The Paper Trail',
      measure: 'Toilet paper',
      unit: 'm',
      likeness: (total) => `Laid end to end: ${about(total / 11, '# double-decker bus', '# double-decker buses')}.`,
    },
    watts: {
      title: 'The Wind Farm',
      measure: 'Flatulence power',
      unit: 'W',
      likeness: (total) => `Between you, enough for ${about(total / 10, '# light bulb', '# light bulbs')}.`,
    },
  } satisfies Record<Figure, Award>,
};

export const exampleGroup = {
  name: 'Example group',
  label: 'An example, with made-up members and posts. Nothing is sent from the sample diary.',
  readOnly: 'The example cannot be changed. Leave the sample to use groups.',
  me: 'Sample',
  nicknames: { bramble: 'Bramble', oatcake: 'Oatcake', peppermint: 'Peppermint', slowcoach: 'Slowcoach' },
  posts: [
    { by: 'oatcake', body: 'Clinic tomorrow. I have printed the report, so this time I will not forget half of it.' },
    { by: 'peppermint', body: 'Two good weeks! I went to the cinema and did not sit by the aisle.' },
    { by: 'slowcoach', body: 'How do you all cope with long train journeys? I have four hours on Friday.' },
    { by: 'bramble', body: 'A rough night here. No advice needed, I only wanted to tell people who know.' },
  ],
} as const;
