import type { Layout, Section } from '@gut-diary/core/report/options';
import type { Language } from '@gut-diary/core/text/i18n';
import type { Day } from '@gut-diary/core/time/day';
import { useState } from 'react';
import { useSave } from '@/state/save';

/** Kept on this device as it is typed, so that questions can be collected between appointments. */
export const DRAFT_KEY = 'report.draft.v1';

export interface Draft {
  layout?: Layout;
  /** That of the screens, until another is chosen. */
  language?: Language;
  name: string;
  born?: Day;
  questions: string;
  leftOut: Section[];
  /** The questions that a report last printed. From the next visit to the screen they are only offered. */
  printed?: string;
}

function opened(stored: Draft | null): Draft {
  if (!stored) return { name: '', questions: '', leftOut: [] };
  return stored.questions === stored.printed ? { ...stored, questions: '' } : stored;
}

export function useDraft(stored: Draft | null): [Draft, (fields: Partial<Draft>) => void] {
  const save = useSave();
  const [draft, setDraft] = useState(() => opened(stored));
  function change(fields: Partial<Draft>): void {
    setDraft({ ...draft, ...fields });
    void save((writer) => writer.setLocal(DRAFT_KEY, { ...draft, ...fields }));
  }
  return [draft, change];
}
