import { mealsReader } from '@gut-diary/core/diary/mealContents';
import { applyImport } from '@gut-diary/core/files/import/apply';
import { forecast, type Choices, type Forecast } from '@gut-diary/core/files/import/compare';
import { openFiles } from '@gut-diary/core/files/import/files/open';
import type { PastImport } from '@gut-diary/core/files/import/history';
import { Refusal } from '@gut-diary/core/files/import/problems';
import { Unanswered, type Answers, type Question } from '@gut-diary/core/files/import/questions';
import { readTables } from '@gut-diary/core/files/import/read';
import type { Reading } from '@gut-diary/core/files/import/reading';
import type { Table } from '@gut-diary/core/files/import/table';
import { unknownFoods, type UnknownFood } from '@gut-diary/core/files/import/unknownFoods';
import { between, runJob, type Pause } from '@gut-diary/core/job';
import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { pickFiles } from '@/platform/files';
import { newId } from '@/platform/random';
import { useDiary, useProfile } from '@/state/diary';
import { CancelledError, pauseForScreen } from '@/state/pause';

interface Chosen {
  files: string[];
  tables: Table[];
  /** By layout. */
  answers: Record<string, Answers>;
  /** What the user has changed in a preview, which outlasts reading the files again. */
  choices: Partial<Choices>;
}

export interface Preview extends Chosen {
  reading: Reading;
  unknown: UnknownFood[];
  counts: Forecast;
}

export interface Asked extends Chosen {
  question: Question;
  /** The preview from which the user came to answer again. */
  earlier?: Preview;
}

type Step =
  | { name: 'start' }
  | ({ name: 'question' } & Asked)
  | ({ name: 'preview' } & Preview)
  | { name: 'done'; result: PastImport };

const readingLabel = () => t({ message: 'Reading', comment: 'Files are being read' });
const unreadable = () => t`The file could not be opened. If it is in a cloud folder, download it first.`;

/** The steps from choosing files to having them in the diary. */
export function useImport() {
  const diary = useDiary();
  const profile = useProfile();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const [work, setWork] = useState<{ label: string; progress: number } | null>(null);
  const [problem, setProblem] = useState('');
  const running = useRef<AbortController>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  /** A failure or a cancellation leaves the step as it was. */
  async function run(label: string, failure: string, next: (pause: Pause) => Promise<Step>) {
    running.current = new AbortController();
    setProblem('');
    setWork({ label, progress: 0 });
    try {
      setStep(await next(pauseForScreen((progress) => setWork({ label, progress }), running.current.signal)));
    } catch (error) {
      if (!(error instanceof CancelledError)) setProblem(error instanceof Refusal ? error.message : failure);
    }
    setWork(null);
  }

  async function read(chosen: Chosen, pause: Pause, earlier?: Preview): Promise<Step> {
    try {
      const { mealReader } = await import('@gut-diary/core/food/knowledge');
      const job = readTables(chosen.tables, profile, mealReader, (layout) => chosen.answers[layout] ?? {});
      const reading = await runJob(job, between(0.2, 0.7, pause));
      const unknown = await runJob(
        unknownFoods(reading.entries, mealsReader(mealReader, profile)),
        between(0.7, 0.8, pause),
      );
      const counts = await forecast(diary, reading.entries, between(0.8, 1, pause));
      return { ...chosen, name: 'preview', reading, unknown, counts };
    } catch (error) {
      if (error instanceof Unanswered) return { ...chosen, name: 'question', question: error.question, earlier };
      throw error;
    }
  }

  return {
    step,
    work,
    problem,
    cancel,
    restart: () => setStep({ name: 'start' }),

    async choose() {
      const picked = await pickFiles({ multiple: true }).catch(() => setProblem(unreadable()));
      if (!picked?.length) return;
      setStep({ name: 'start' });
      await run(readingLabel(), unreadable(), async (pause) => {
        const tables = await openFiles(picked, between(0, 0.2, pause));
        return read({ files: picked.map(({ name }) => name), tables, answers: {}, choices: {} }, pause);
      });
    },

    answer({ question: { layout, topic }, earlier, ...chosen }: Asked, value: Answers[keyof Answers]) {
      const answers = { ...chosen.answers, [layout]: { ...chosen.answers[layout], [topic]: value } };
      return run(readingLabel(), unreadable(), (pause) => read({ ...chosen, answers }, pause, earlier));
    },

    /** For an answer that takes several taps. */
    revise: (asked: Asked, question: Question) => setStep({ ...asked, name: 'question', question }),

    reconsider: (preview: Preview, question: Question) =>
      setStep({ ...preview, name: 'question', question, earlier: preview }),

    leaveQuestion({ earlier }: Asked) {
      setProblem('');
      setStep(earlier ? { ...earlier, name: 'preview' } : { name: 'start' });
    },

    changeChoices: (preview: Preview, changed: Partial<Choices>) =>
      setStep({ ...preview, name: 'preview', choices: { ...preview.choices, ...changed } }),

    confirm: ({ reading, files }: Preview, choices: Choices) =>
      run(
        t`Adding to your diary`,
        t`Your diary is as it was. Check that there is free storage, then try again.`,
        async (pause) => {
          const request = { id: newId(), at: Date.now(), sources: reading.sources, files, ...choices };
          const result = await applyImport(diary, reading, request, between(0, 0.9, pause));
          return { name: 'done', result };
        },
      ),
  };
}

export type Import = ReturnType<typeof useImport>;
