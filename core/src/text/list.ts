import { t } from '@lingui/core/macro';

/** "onion, garlic and leek". Phones have no `Intl.ListFormat`. */
export function listText(names: readonly string[]): string {
  const [first, last] = [names.slice(0, -1).join(', '), names.at(-1) ?? ''];
  return first ? t({ message: `${first} and ${last}`, comment: 'Ends a list: "onion, garlic" and "leek"' }) : last;
}
