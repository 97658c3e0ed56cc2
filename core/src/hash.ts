/** FNV-1a, stirred at each step so that every bit of the text reaches every bit of the result. */
function hash(text: string, multiplier: number): string {
  let state = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    state = Math.imul(state ^ text.charCodeAt(index), multiplier);
    state ^= state >>> 15;
  }
  return (state >>> 0).toString(36).padStart(7, '0');
}

/**
 * Fourteen characters, the same on every device and in every version. A cryptographic hash would take seconds for ten
 * years on a phone; 64 bits make a clash among them a 1 in 10^10 chance.
 */
export const digest = (text: string): string => hash(text, 0x9e3779b1) + hash(text, 0x85ebca6b);
