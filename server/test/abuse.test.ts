import { expect, test } from 'vitest';
import { isAbusive } from '../src/abuse';

test.each([
  'Anal fissure again, and the anus is so sore',
  'They used to call it spastic colon',
  'Started Pentasa retard and Colofac Retard',
  'A shit week: pissing out of my arse, then one perfect turd',
  'Finger prick test, rectovaginal fistula, pain during sex',
  'A niggling pain; I had to snigger',
  'Rapeseed oil, spotted dick, faggots and peas, cockles, shiitake',
  'This flare is a bitch. Fucking Crohn’s',
  'Don’t kill yourself over one slip in the diet',
  'Seen at Scunthorpe General, born in Pakistan',
  'Who reacts to onions? Is it the sky’s fault? Thank you',
])('bowel talk passes: %s', (text) => expect(isAbusive(text)).toBe(false));

test.each(['Go kill yourself', 'KYS', 'fuuuck you', 'you stupid cunt', 'wh0re', 'you retard', 'free p0rn here'])(
  'abuse does not: %s',
  (text) => expect(isAbusive(text)).toBe(true),
);
