import type { Barrier, Question } from '@gut-diary/core/evidence/foodTests/safety';
import { t } from '@lingui/core/macro';

export const questionText = (question: Question): string =>
  ({
    alcohol: t`Does it contain alcohol?`,
    gluten: t`Does it contain wheat, barley or rye?`,
    coeliacRuledOut: t`Has a test for coeliac disease, done while you were eating gluten, come back negative?`,
    allergy: t`Has this food ever given you hives, swelling, wheezing or faintness, or are you allergic to it?`,
    flare: t`Are you in a flare of Crohn’s disease or colitis?`,
    pregnant: t`Are you pregnant, or could you be?`,
    child: t`Is this test for someone under 18?`,
    eating: t`Have you ever had an eating disorder, or are you underweight?`,
    bleeding: t`Do you have blood in your stool, or weight loss, that a doctor has not looked into?`,
  })[question];

export const barrierText = (barrier: Barrier): string =>
  ({
    alcohol: t`Gut Diary never asks anyone to drink alcohol. If you suspect it, you can simply go without and keep logging. A doctor can help if cutting down is hard.`,
    coeliac: t`With coeliac disease, gluten damages the gut even when it causes no symptoms, so it is never tested. If symptoms go on, see your doctor or dietitian.`,
    coeliacUntested: t`Ask your doctor for a coeliac test first. It only works while you are eating gluten, so do not cut gluten out before it. If you already have coeliac disease, keep avoiding gluten.`,
    allergy: t`Those can be signs of an allergy, and the next reaction could be dangerous. Do not eat it to find out. Ask your doctor about allergy testing.`,
    flare: t`A flare needs treatment, which a change of diet does not replace. Contact your IBD team or doctor.`,
    pregnant: t`In pregnancy, change your diet only with your midwife, doctor or a dietitian.`,
    child: t`Children and teenagers should cut out foods only with a doctor or a children’s dietitian.`,
    eating: t`Rules about food can do harm here. Your doctor or a dietitian can look into your symptoms safely.`,
    bleeding: t`Food does not explain bleeding or weight loss. See a doctor before you test anything.`,
  })[barrier];

export const unsafeTitle = (food: string): string => t`Do not go on with the test of ${food}`;
