import {
  GROUP_NAME_LENGTH,
  GROUPS_PER_MEMBER,
  INVITE_CODE_LENGTH,
  MEMBERS_PER_GROUP,
  NICKNAME_LENGTH,
  POST_LENGTH,
} from '@gut-diary/core/groups/limits';
import { Refusal, type RefusalCode } from '@gut-diary/core/groups/refusal';
import type { InputFault } from '@gut-diary/core/groups/requests';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';

const refusals = (): Record<RefusalCode | 'example', string> => ({
  invalid: t`The request is not valid.`,
  unauthorised: t`The server does not recognise this device.`,
  banned: t`You can no longer use groups, because the rules were broken.`,
  subscription_required: t`This needs a subscription.`,
  not_a_member: t`You are not in this group.`,
  owner_only: t`Only the group's owner can do that.`,
  not_found: t`That is no longer there.`,
  unknown_code: t`No group has this code. It may have been replaced: ask the owner for the current one.`,
  nickname_taken: t`Someone in the group has that nickname. Choose another.`,
  id_taken: t`Another post or group has this id.`,
  group_full: t`This group has ${{ count: formatNumber(MEMBERS_PER_GROUP) }} members, and is full.`,
  too_many_groups: t`You can be in ${{ count: formatNumber(GROUPS_PER_MEMBER) }} groups at most. Leave one first.`,
  not_in_ranking: t`Take part in the ranking first.`,
  too_large: t`The request is too large.`,
  abusive_text: t`This has words that the group rules do not allow. Please put it another way.`,
  abusive_nickname: t`The group rules do not allow that nickname. Choose another.`,
  too_often: t`That is too many tries for now. Wait a while, then try again.`,
  unavailable: t`The group server cannot be reached. Check your connection, then try again.`,
  example: t`The example cannot be changed. Leave the sample to use groups.`,
});

/** Only a code that is newer than this app is left to the server's own English. */
export function refusalText(code: string, { words, message }: { words?: string; message?: string } = {}): string {
  if (words) return t`The group rules do not allow “${words}”. Check the spelling, or put it another way.`;
  return new Map(Object.entries(refusals())).get(code) ?? (message || t`That did not work. Try again.`);
}

export const messageFor = (error: unknown): string =>
  error instanceof Refusal ? refusalText(error.code, error) : t`That did not work. Try again.`;

const faults = (): Record<InputFault, string> => ({
  nickname: t`A nickname has ${{ min: NICKNAME_LENGTH.min }} to ${{ max: NICKNAME_LENGTH.max }} characters.`,
  groupName: t`A group's name has ${{ min: GROUP_NAME_LENGTH.min }} to ${{ max: GROUP_NAME_LENGTH.max }} characters.`,
  inviteCode: t`An invite code is ${{ count: INVITE_CODE_LENGTH }} letters and digits.`,
  longPost: t`A post has at most ${{ count: formatNumber(POST_LENGTH) }} characters.`,
  emptyPost: t`Write something, or attach your month summary.`,
  controlCharacter: t`The text holds a character that cannot be shown.`,
});

/** Words the first fault that a rule found, if it found any. Zod's own sentences are never shown. */
export const faultText = (error?: { issues: { message: string }[] }): string | undefined =>
  error && (faults()[error.issues[0]?.message as InputFault] ?? refusalText('invalid'));
