import type { Diagnosis } from '../diary/records/settings';
import type { Status } from './finding';

export const STATUS_WORDS = {
  notRecorded: 'Not recorded',
  notLogged: 'Not logged',
  none: 'None',
} satisfies Record<Exclude<Status, 'seen'>, string>;

export const DIAGNOSIS_NAMES = {
  ibs: 'IBS',
  crohns: 'Crohn’s disease',
  colitis: 'Ulcerative colitis',
  coeliac: 'Coeliac disease',
  sibo: 'SIBO',
  intolerance: 'Food intolerance',
  other: 'Another condition',
} satisfies Record<Diagnosis, string>;
