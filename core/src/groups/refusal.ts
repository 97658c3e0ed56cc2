import { refusalMessages } from './messages';

export type RefusalCode = keyof typeof refusalMessages;

const REFUSAL_STATUS: Record<RefusalCode, number> = {
  invalid: 400,
  unauthorised: 401,
  banned: 403,
  subscription_required: 403,
  not_a_member: 403,
  owner_only: 403,
  not_found: 404,
  unknown_code: 404,
  nickname_taken: 409,
  id_taken: 409,
  group_full: 409,
  too_many_groups: 409,
  not_in_ranking: 409,
  too_large: 413,
  abusive_text: 422,
  abusive_nickname: 422,
  too_often: 429,
  unavailable: 503,
};

/** Why a call was not carried out. The server throws it to answer, and the app throws it on hearing. */
export class Refusal extends Error {
  constructor(
    /** A newer server may send a code that this version does not know. */
    readonly code: RefusalCode | (string & {}),
    message = refusalMessages[code as RefusalCode],
    readonly status = REFUSAL_STATUS[code as RefusalCode],
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): boolean =>
  error instanceof Refusal && codes.some((code) => code === error.code);
