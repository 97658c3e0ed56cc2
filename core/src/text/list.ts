import { t } from '@lingui/core/macro';

/** As in "hinchazón" and "higos", but not "hielo". */
const I_SOUND = /^h?(í|i(?![aeoáéó]))/i;

/** "onion, garlic and leek". Phones have no `Intl.ListFormat`. */
export function listText(names: readonly string[]): string {
  const [first, last] = [names.slice(0, -1).join(', '), names.at(-1) ?? ''];
  if (!first) return last;
  if (I_SOUND.test(last))
    return t({ message: `${first} and ${last}`, context: 'Before the sound "i", where Spanish has "e" for "y"' });
  return t({ message: `${first} and ${last}`, comment: 'Ends a list: "onion, garlic" and "leek"' });
}
