const STATUSES = {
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

export type RefusalCode = keyof typeof STATUSES;

interface Details {
  /** In English, where there is more to say than the code does. */
  message?: string;
  status?: number;
  /** What the group rules do not allow, as it was typed. */
  words?: string;
}

/** Why a call was not carried out. The server throws it to answer, and the app throws it on hearing. */
export class Refusal extends Error {
  readonly status: number;
  readonly words?: string;

  constructor(
    /** A newer server may send a code that this version does not know. */
    readonly code: RefusalCode | (string & {}),
    { message, status = STATUSES[code as RefusalCode], words }: Details = {},
  ) {
    super(message);
    this.status = status;
    this.words = words;
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): boolean =>
  error instanceof Refusal && codes.some((code) => code === error.code);
