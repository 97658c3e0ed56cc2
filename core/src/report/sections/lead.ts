// The two or three sentences that open page one: how things are now, against the whole period.
import { plural, t } from '@lingui/core/macro';
import type { DayLog } from '../../diary/days';
import { symptomName } from '../../diary/records/symptom';
import { sumOf } from '../../figures/finding';
import { knownAmong } from '../../figures/knownDays';
import { daysText, rateText, stoolsText } from '../../figures/messages';
import { hadBlood } from '../../figures/signs';
import { symptomFigures } from '../../figures/symptoms';
import { formatPercent } from '../../text/format';
import { dayNumber, type Day } from '../../time/day';
import type { Report } from '../gather';
import { FEWEST_DAYS } from '../weeks';
import { dayIn, sentences } from './phrases';

/** The highest week is told once it is this many stools a day above the last. */
const FLARE_RISE = 2;

/** Among the weeks counted back from the last day. */
function highestWeek({ logs, summary }: Report): { rate: number; lastDay: Day } | undefined {
  const weeks: DayLog[][] = [];
  for (const log of knownAmong(logs, summary.days))
    (weeks[Math.floor((dayNumber(summary.range.to) - dayNumber(log.day)) / 7)] ??= []).push(log);
  return weeks
    .filter((week) => week.length >= FEWEST_DAYS)
    .map((week) => ({
      rate: sumOf(week, ({ stools }) => stools.length) / week.length,
      lastDay: week.at(-1)?.day ?? '',
    }))
    .sort((a, b) => b.rate - a.rate)[0];
}

/** As a rate is shown, so that the noun agrees with it. */
const inTenths = (rate: number) => Math.round(10 * rate) / 10;

function wholeSentence({ summary: { stools, days } }: Report): string {
  const [count, onDays, rate] = [stoolsText(stools.count), daysText(stools.days), rateText(stools.perDay ?? 0)];
  if (!days.forRates) return t`The patient logged no stools in this period.`;
  const shown = inTenths(stools.perDay ?? 0);
  return stools.perDay === null
    ? t`In this period the patient logged ${count}, on ${onDays}.`
    : plural(shown, {
        one: `In this period the patient had # stool a day.`,
        other: `In this period the patient had ${rate} stools a day.`,
      });
}

function stoolSentence(report: Report): string {
  const { recent, summary } = report;
  if (!recent || !summary.days.forRates) return wholeSentence(report);
  if (!recent.days.forRates) return sentences([wholeSentence(report), t`Stools are not known for the last 7 days.`]);
  const [now, whole, count] = [recent.stools.perDay, summary.stools.perDay, stoolsText(recent.stools.count)];
  if (now === null || whole === null || recent.days.forRates < FEWEST_DAYS) {
    const total = stoolsText(summary.stools.count);
    return t`The patient logged ${count} in the last 7 days, and ${total} in the whole period.`;
  }
  if (whole < 1) {
    const weekly = rateText(7 * whole);
    return t`In the last 7 days the patient logged ${count}, against ${weekly} a week over the whole period.`;
  }
  const [rate, overall, top] = [rateText(now), rateText(whole), highestWeek(report)];
  const shown = inTenths(now);
  if (!top || top.rate < now + FLARE_RISE)
    return rate === overall
      ? plural(shown, {
          one: `In the last 7 days the patient had # stool a day, as over the whole period.`,
          other: `In the last 7 days the patient had ${rate} stools a day, as over the whole period.`,
        })
      : plural(shown, {
          one: `In the last 7 days the patient had # stool a day, against ${overall} over the whole period.`,
          other: `In the last 7 days the patient had ${rate} stools a day, against ${overall} over the whole period.`,
        });
  const [highest, date] = [rateText(top.rate), dayIn(report, top.lastDay)];
  return plural(shown, {
    one: `In the last 7 days the patient had # stool a day, against ${overall} over the whole period and ${highest} in the week to ${date}.`,
    other: `In the last 7 days the patient had ${rate} stools a day, against ${overall} over the whole period and ${highest} in the week to ${date}.`,
  });
}

/** Takes the days on which it was logged. It says "logged", as a day without an entry may have had it too. */
function signSentence(report: Report, sign: string, on: Day[]): string {
  const [{ recent }, days, date] = [report, daysText(on.length), dayIn(report, on.at(-1) ?? '')];
  const lately = on.filter((day) => recent && day >= recent.range.from).length;
  // A diary that has stopped must not read as a sign that has.
  if (!lately && (recent?.days.forRates ?? 0) < FEWEST_DAYS)
    return t`They logged ${sign} on ${days}, most recently on ${date}.`;
  if (lately === on.length) return t`They logged ${sign} on ${days} of the last 7, and not earlier in the period.`;
  return lately
    ? plural(lately, {
        one: `They logged ${sign} on # of the last 7 days, and on ${days} in all.`,
        other: `They logged ${sign} on # of the last 7 days, and on ${days} in all.`,
      })
    : t`They logged ${sign} on ${days}, but not since ${date}.`;
}

function bloodSentence(report: Report): string | false {
  const { blood, black } = report.summary.signs;
  const on = report.logs.filter(hadBlood).map(({ day }) => day);
  const sign = !black.count ? t`blood` : blood.count ? t`blood or black stool` : t`black stool`;
  return on.length > 0 && signSentence(report, sign, on);
}

/** Of whichever end of the scale was commoner. */
function formSentence({ summary: { bristol }, recent }: Report): string | false {
  const types = bristol.clinical['1–2'].count > bristol.clinical['6–7'].count ? '1–2' : '6–7';
  const [whole, lately] = [bristol.clinical[types].share, recent?.bristol.clinical[types].share ?? null];
  if (whole === null) return false;
  if (!whole) return t`Every stool with a type was of types 3–5.`;
  const [share, now] = [formatPercent(whole), formatPercent(lately ?? 0)];
  return lately === null
    ? t`Types ${types} were ${share} of stools.`
    : t`Types ${types} were ${now} of stools in the last 7 days, and ${share} in all.`;
}

export function leadOf(report: Report): string {
  const symptoms = symptomFigures(report.logs, report.slice.settings.troubles)
    .slice(0, 2)
    .map(({ name, strengths }) => signSentence(report, symptomName(name), [...strengths.keys()]));
  return sentences(
    [stoolSentence(report), bloodSentence(report), ...symptoms, formSentence(report)].filter(Boolean).slice(0, 3),
  );
}
