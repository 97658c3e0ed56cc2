import type { Job } from '../job';
import { ENGLISH, inVoice, type Voice } from '../text/i18n';
import type { ReportOptions } from './options';

export const voiceOf = ({ voice = ENGLISH }: ReportOptions): Voice => voice;

/** Takes each step in the report's voice. Between them, the screens keep theirs. */
export function* voiced<T>(options: ReportOptions, job: Job<T>): Job<T> {
  for (;;) {
    const step = inVoice(voiceOf(options), () => job.next());
    if (step.done) return step.value;
    yield step.value;
  }
}
