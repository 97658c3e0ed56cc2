import { counted } from './common';
import { formatNumber } from './format';

export const aboutMeText = {
  title: 'About me',
  intro: 'Optional, and saved as you tap. The doctor’s report prints both answers as reported by you.',
  diagnoses: 'Diagnoses',
  diagnosesNote: 'Only those that a doctor has given you.',
  coeliacNote: 'With coeliac disease, gluten is never rated or offered as a test: it does harm even without symptoms.',
  usual: 'Usual stools a day, when well',
  usualNote: 'Statistics and the warning about a lasting change compare against this. Tap it again to clear it.',
  usualOption: (perDay: number) => (perDay < 1 ? `Every ${Math.round(1 / perDay)} days` : formatNumber(perDay)),
  usualRate: (perDay: number) =>
    perDay < 1 ? `1 stool every ${Math.round(1 / perDay)} days` : counted(perDay, '# stool a day', '# stools a day'),
};
