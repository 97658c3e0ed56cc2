/**
 * Stimulant and osmotic laxatives, softeners, enemas and suppositories, in English, German and Spanish and by their
 * common brands. As in trials, fibre and prescribed secretagogues and prokinetics are not among them.
 */
const NAMES = [
  '\\blax|lax\\b|abführ|enema|suppos|supos|zäpfchen|einlauf|klist|klysma|glycer|glicer|glyzer',
  'senn|senok|\\bsen\\b|bisacod|dulco|picos|picol|picoprep|cascara|castor oil|dantr[ou]',
  'macrogol|polyethylene|polietilen|\\bpeg\\b|movicol|cosmocol|molaxole',
  'lactulos|duphalac|bifiteral|lactitol|sorbitol|magnesia|magnesium (hydrox|citr|ox|sul)|epsom',
  'docusa|colace|coloxyl|paraffin|parafina|mineral oil|micolette|fleet',
];

const LAXATIVE = new RegExp(NAMES.join('|'), 'i');

/** Enemas and suppositories for colitis or pain, and names that only sound alike. */
const OTHER = /relax|nitroglyc|mesala|salofalk|pentasa|rowasa|budeso|budenofalk|cort|predn|paraceta|diclof|anusol/i;

/** A diary knows a medicine only by its name, so the report says which it took for laxatives. */
export const isLaxative = (name: string): boolean => LAXATIVE.test(name) && !OTHER.test(name);
