// The API's own English, which scripts and older apps show. The app words a refusal itself, from its code.
import {
  GROUP_NAME_LENGTH,
  GROUPS_PER_MEMBER,
  INVITE_CODE_LENGTH,
  MEMBERS_PER_GROUP,
  NICKNAME_LENGTH,
  POST_LENGTH,
} from '@gut-diary/core/groups/limits';
import type { Refusal, RefusalCode } from '@gut-diary/core/groups/refusal';
import type { InputFault } from '@gut-diary/core/groups/requests';

const FAULTS: Record<InputFault, string> = {
  nickname: `A nickname has ${NICKNAME_LENGTH.min} to ${NICKNAME_LENGTH.max} characters.`,
  groupName: `A group's name has ${GROUP_NAME_LENGTH.min} to ${GROUP_NAME_LENGTH.max} characters.`,
  inviteCode: `An invite code is ${INVITE_CODE_LENGTH} letters and digits.`,
  longPost: `A post has at most ${POST_LENGTH} characters.`,
  emptyPost: 'Write something, or attach your month summary.',
  controlCharacter: 'The text holds a character that cannot be shown.',
};

const REFUSALS: Record<RefusalCode, string> = {
  invalid: 'The request is not valid.',
  unauthorised: 'The server does not recognise this device.',
  banned: 'You can no longer use groups, because the rules were broken.',
  subscription_required: 'This needs a subscription.',
  not_a_member: 'You are not in this group.',
  owner_only: "Only the group's owner can do that.",
  not_found: 'That is no longer there.',
  unknown_code: 'No group has this code. It may have been replaced: ask the owner for the current one.',
  nickname_taken: 'Someone in the group has that nickname. Choose another.',
  id_taken: 'Another post or group has this id.',
  group_full: `This group has ${MEMBERS_PER_GROUP} members, and is full.`,
  too_many_groups: `You can be in ${GROUPS_PER_MEMBER} groups at most. Leave one first.`,
  not_in_ranking: 'Take part in the ranking first.',
  too_large: 'The request is too large.',
  abusive_text: 'This has words that the group rules do not allow. Please put it another way.',
  abusive_nickname: 'The group rules do not allow that nickname. Choose another.',
  too_often: 'That is too many tries for now. Wait a while, then try again.',
  unavailable: 'The group server cannot be reached. Check your connection, then try again.',
};

/** Takes what a schema says of a field, which is a fault's name or Zod's own sentence. */
export const faultMessage = (said: string): string => FAULTS[said as InputFault] ?? said;

export function refusalMessage({ code, message, words }: Refusal): string {
  if (words) return `The group rules do not allow “${words}”. Check the spelling, or put it another way.`;
  return message || REFUSALS[code as RefusalCode];
}
