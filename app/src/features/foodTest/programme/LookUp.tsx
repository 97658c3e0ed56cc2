import { MEAL_LIMIT } from '@gut-diary/core/food/meal';
import { listText } from '@gut-diary/core/text/list';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useCatalogue } from '@/state/analysis';
import { useNow } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { readerFor } from '@/state/meals';
import { useFodmapHints } from '@/state/programme';
import { Field } from '@/ui/Field';
import { Live } from '@/ui/Live';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** What a food holds, before it is eaten. Nothing is logged. */
export function LookUp() {
  const [words, setWords] = useState('');
  const [profile, at] = [useProfile(), useNow()];
  const hasWords = words.trim() !== '';
  const { data: catalogue, failed } = useCatalogue(hasWords);
  const contents = hasWords && catalogue ? readerFor(catalogue, profile)({ words, at, isOneFood: false }) : undefined;
  const hints = useFodmapHints(contents, true);
  const unknown = listText(contents?.unknown.filter(({ isAlone }) => isAlone).map((each) => each.words) ?? []);
  const isPlain = contents?.items.length && !hints.length && !unknown;
  const lines = [
    ...hints,
    ...(isPlain ? [t`Nothing to note in a usual portion. Recipes vary, so check the label.`] : []),
    ...(unknown ? [t`Not known: ${unknown}. Try its ingredients.`] : []),
  ];
  return (
    <Stack gap="s">
      <Field
        label={t`Look up a food`}
        placeholder={t`Such as hummus, or an apple`}
        value={words}
        onChangeText={setWords}
        maxLength={MEAL_LIMIT}
        autoCorrect={false}
        hint={failed ? t`Foods cannot be looked up just now.` : t`Not a check for allergies or coeliac disease.`}
      />
      <Live says={lines.join(' ') || undefined}>
        <Stack gap="xs">
          {lines.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Stack>
      </Live>
    </Stack>
  );
}
