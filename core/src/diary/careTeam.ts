export const PHONE_LIMIT = 40;

const PHONE = /^(\+?[\d\s()./–-]+?)(?:\s*(?:,|x|ext\.?|extension)\s*(\d+))?$/i;

/** The link that calls a number as people write it, or null where it is none. */
export function phoneLink(written: string): string | null {
  // A number that is copied from Contacts comes wrapped in invisible marks of direction.
  const text = written.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim();
  const [, number = '', extension] = (text.length <= PHONE_LIMIT && PHONE.exec(text)) || [];
  // The 0 in "+44 (0)20" is dialled only without the country's code.
  const dialled = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return /\d{3}/.test(dialled) ? `tel:${dialled}${extension ? `,${extension}` : ''}` : null;
}
