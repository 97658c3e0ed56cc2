import { amountText } from '@gut-diary/core/diary/measures';
import type { Change, Seen, Sign, VomitingReason } from '@gut-diary/core/figures/warnings/signs';
import { formatDate, formatDay, formatPercent } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';

interface Advice {
  /** The sign in general, for the list of them all. */
  name: string;
  /** How soon to seek care. */
  title: string;
  advice: string;
  emergency: string | null;
  source: string;
}

export function adviceFor(sign: Sign): Advice {
  const today = {
    title: t`Get medical advice today`,
    advice: t`Call your doctor, your IBD team or an urgent advice line.`,
  };
  const bleeding = {
    emergency: t`Call your emergency number if the bleeding does not stop, there is a lot of blood or large clots, or you feel faint.`,
    source: t`Source: NHS, “Bleeding from the bottom”.`,
  };
  const vomiting = {
    emergency: t`Call your emergency number if the vomit is bloody, green or like coffee grounds, you have sudden severe pain, or you can pass neither stool nor wind.`,
    source: t`Source: NHS advice on vomiting, and the Royal Free London’s IBD guide.`,
  };
  const colitis = t`Source: Truelove and Witts’s criteria for severe colitis.`;
  switch (sign) {
    case 'feverAndBlood':
      return {
        name: t`A fever with six or more bloody stools`,
        title: t`Go to hospital now`,
        advice: t`Together these need urgent care. Go to an emergency department, and tell your IBD team if you have one. Do not wait for a call back.`,
        emergency: t`Call your emergency number if you feel faint or confused, your belly is swollen or very painful, or the bleeding does not stop.`,
        source: colitis,
      };
    case 'manyBloody':
      return {
        ...bleeding,
        name: t`Six or more bloody stools in 24 hours`,
        title: t`Get hospital care today`,
        advice: t`This many needs checking in hospital. Call your IBD team now, or go to an emergency department.`,
        source: colitis,
      };
    case 'black':
      return {
        ...today,
        name: t`A black stool`,
        advice: t`It can mean bleeding higher in the gut. Call your doctor, your IBD team or an urgent advice line, even if you take iron or bismuth, which also darken stool.`,
        emergency: t`Call your emergency number if it is sticky like tar, you vomit blood, or you feel faint.`,
        source: t`Source: NHS, “Bleeding from the bottom”, and University College London Hospitals.`,
      };
    case 'bloodyDiarrhoea':
      return { ...today, ...bleeding, name: t`Bloody diarrhoea, or blood alone` };
    case 'gapWithPain':
      return {
        ...today,
        name: t`Three days without a bowel movement, with pain`,
        emergency: t`Call your emergency number if the pain is sudden or severe, you are vomiting, or you cannot pass wind.`,
        source: t`Source: the Royal Free London’s IBD guide, and Health and Care Portsmouth.`,
      };
    case 'severePain':
      return {
        ...today,
        name: t`Pain of 7 or more out of 10`,
        advice: t`Call your doctor, your IBD team or an urgent advice line, unless they know of pain like this and have told you what to do.`,
        emergency: t`Call your emergency number if it came on suddenly or is spreading, your belly hurts to touch, or you feel faint.`,
        source: t`Source: Health and Care Portsmouth, and the Royal Free London’s IBD guide.`,
      };
    case 'badVomiting':
      return {
        ...today,
        ...vomiting,
        name: t`Vomiting that is severe or goes on, or comes with severe pain, IBD or no bowel movement`,
      };
    case 'feverInIbd':
      return {
        ...today,
        name: t`A fever, if you have IBD`,
        emergency: null,
        source: t`Source: the Royal Free London’s IBD guide.`,
      };
    case 'vomiting':
      return {
        ...vomiting,
        name: t`Any other vomiting`,
        title: t`Get advice today if you cannot keep fluids down`,
        advice: t`Take small sips. Ask today too if it lasts over two days, or you have diabetes or IBD.`,
      };
    case 'blood':
      return {
        ...bleeding,
        name: t`Blood with a stool`,
        title: t`Book a doctor’s appointment this week`,
        advice: t`A little blood often has a simple cause, and a doctor or your IBD team can check. Ask today if it is dark red.`,
      };
    case 'weightLoss':
      return {
        name: t`Losing more than a twentieth of your weight within a year`,
        title: t`Book a doctor’s appointment in the next two weeks`,
        advice: t`Unless you meant to lose it, or your doctor expects it, this is worth checking. Ask today if it fell within days.`,
        emergency: null,
        source: t`Source: NHS advice on unintentional weight loss.`,
      };
    case 'lastingChange':
      return {
        ...bleeding,
        name: t`A change from your usual that lasts three weeks`,
        title: t`Book a doctor’s appointment in the next two weeks`,
        advice: t`A change that lasts is worth checking, unless your doctor expects it.`,
        emergency: null,
      };
  }
}

const changeText = (change: Change) =>
  ({
    looser: t`For three weeks your stools have been looser than is usual for you.`,
    harder: t`For three weeks your stools have been harder than is usual for you.`,
    moreOften: t`For three weeks you have gone more often than is usual for you.`,
    lessOften: t`For three weeks you have gone less often than is usual for you.`,
  })[change];

const vomitingText = (reason: VomitingReason, date: string) =>
  ({
    noStool: t`You logged vomiting on ${date}, and two days or more with no bowel movement.`,
    pain: t`You logged vomiting and severe pain on ${date}.`,
    days: t`You logged vomiting on three days in a row, the last on ${date}.`,
    often: t`You logged vomiting three times within 24 hours, the last on ${date}.`,
    severe: t`You logged severe vomiting on ${date}.`,
    ibd: t`You logged vomiting on ${date}, which needs checking in someone with IBD.`,
  })[reason];

export function seenText(seen: Seen): string {
  const date = 'day' in seen ? formatDay(seen.day) : '';
  switch (seen.sign) {
    case 'feverAndBlood': {
      const [{ count }, temperature] = [seen, amountText(seen.fever)];
      return plural(count, {
        one: `You logged a temperature of ${temperature}, and blood # time within 24 hours, the last on ${date}.`,
        other: `You logged a temperature of ${temperature}, and blood # times within 24 hours, the last on ${date}.`,
      });
    }
    case 'feverInIbd': {
      const temperature = amountText(seen.fever);
      return t`You logged a temperature of ${temperature} on ${date}, which needs checking in someone with IBD.`;
    }
    case 'manyBloody': {
      const { count } = seen;
      return plural(count, {
        one: `You logged blood # time within 24 hours, the last on ${date}.`,
        other: `You logged blood # times within 24 hours, the last on ${date}.`,
      });
    }
    case 'black':
      return t`You logged a black stool on ${date}.`;
    case 'bloodyDiarrhoea':
      return seen.bloodAlone
        ? t`You logged blood with no stool on ${date}.`
        : t`You logged bloody diarrhoea on ${date}.`;
    case 'gapWithPain': {
      const { days } = seen;
      return plural(days, {
        one: 'You have logged pain, and no bowel movement for # day.',
        other: 'You have logged pain, and no bowel movement for # days.',
      });
    }
    case 'severePain': {
      const { strength } = seen;
      return t`You logged pain of ${strength} out of 10 on ${date}.`;
    }
    case 'badVomiting':
      return vomitingText(seen.reason, date);
    case 'vomiting':
      return t`You logged vomiting on ${date}.`;
    case 'blood':
      return t`You logged blood on ${date}.`;
    case 'weightLoss': {
      const [before, after, share] = [amountText(seen.before), amountText(seen.after), formatPercent(seen.share)];
      const [from, to] = [formatDate(seen.before.day), formatDate(seen.after.day)];
      return t`Your weight fell by ${share}, from ${before} on ${from} to ${after} on ${to}.`;
    }
    case 'lastingChange':
      return changeText(seen.change);
  }
}
