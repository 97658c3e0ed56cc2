// The PDF libraries and fonts are loaded through this file alone, when a report is made.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import type { Pause } from '@gut-diary/core/job';
import type { Made } from '@gut-diary/core/report/makeReport';
import type { ReportOptions } from '@gut-diary/core/report/options';
import type { Diary } from '@gut-diary/core/store/diary';
import { assetBytes } from '@/platform/assetBytes';
import { LIBRARY_PARTS } from './libraryParts';

/* eslint-disable @typescript-eslint/no-require-imports -- `import` runs them all at once, and `import()` would split the chunk. */
async function loadInSteps(pause: Pause) {
  // fontkit needs the decoder as it loads.
  require('@/platform/fullTextDecoder');
  await pause(0);
  require('@gut-diary/core/report/pdf/compress');
  await pause(0);
  for (const load of LIBRARY_PARTS) {
    load();
    await pause(0);
  }
  return {
    ...(require('@gut-diary/core/report/gather') as typeof import('@gut-diary/core/report/gather')),
    ...(require('@gut-diary/core/report/makeReport') as typeof import('@gut-diary/core/report/makeReport')),
  };
}

export async function writeReport(diary: Diary, options: ReportOptions, pause: Pause): Promise<Made> {
  const [regular, bold, serif] = await Promise.all([
    assetBytes(NotoSans_400Regular),
    assetBytes(NotoSans_600SemiBold),
    assetBytes(SourceSerif4_600SemiBold),
  ]);
  const { makeReport, storedSource } = await loadInSteps(pause);
  await pause(0);
  return makeReport(storedSource(diary), options, { regular, bold, serif }, pause);
}
