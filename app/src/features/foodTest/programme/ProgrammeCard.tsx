import { openProgramme } from '@gut-diary/core/evidence/foodTests/programme/course';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { Today } from './Today';

export function ProgrammeCard() {
  const programme = openProgramme(useProfile(), useToday());
  return programme ? <Today programme={programme} isOnHome /> : null;
}
