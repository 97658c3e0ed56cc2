import { evidenceWord } from '@gut-diary/core/evidence/triggers/messages';
import type { Evidence } from '@gut-diary/core/evidence/triggers/result';
import { Badge } from '@/ui/Notice';

/** No green for "unlikely": the app never says all clear. */
const TONES = { likely: 'danger', possible: 'caution', unclear: undefined, unlikely: 'info' } as const;

export const Rating = ({ evidence }: { evidence: Evidence }) => (
  <Badge tone={TONES[evidence]} text={evidenceWord(evidence)} />
);
