// The PDF libraries and fonts are loaded through this file alone, when a report is made.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import type { Pause } from '@gut-diary/core/job';
import { storedSource } from '@gut-diary/core/report/gather';
import type { ReportOptions } from '@gut-diary/core/report/options';
import { reportMaker, type Made } from '@gut-diary/core/report/reportMaker';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import { loadVoice } from '@gut-diary/core/text/catalogues';
import type { Language } from '@gut-diary/core/text/i18n';
import { assetBytes } from '@/platform/assetBytes';
import { locale } from '@/platform/locale';
import { printReport } from './printReport';

const makeReport = reportMaker(printReport);

export async function writeReport(
  diary: Diary,
  options: ReportOptions,
  language: Language,
  pause: Pause,
): Promise<Made> {
  const [voice, regular, bold, serif] = await Promise.all([
    loadVoice(language, locale),
    assetBytes(NotoSans_400Regular),
    assetBytes(NotoSans_600SemiBold),
    assetBytes(SourceSerif4_600SemiBold),
  ]);
  return makeReport(storedSource(diary), { ...options, voice }, { regular, bold, serif }, pause);
}
