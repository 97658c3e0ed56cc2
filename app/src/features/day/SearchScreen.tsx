import { search, SEARCH_LIMIT, searchWords, type Found } from '@gut-diary/core/diary/store/search';
import type { Day } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { Button } from '@/ui/Button';
import { Emblem } from '@/ui/Emblem';
import { EntryPicture } from '@/ui/EntryPicture';
import { Field } from '@/ui/Field';
import { List } from '@/ui/List';
import { Live } from '@/ui/Live';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState, Loaded } from '@/ui/States';
import { Tap } from '@/ui/Tap';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { EntryLine, PICTURE_SIZE, spokenLine } from './EntryLine';
import { dayTitle, wordsFor } from './words';

const PAGE = 20;

export function SearchScreen() {
  const [{ text, most }, ask] = useState({ text: '', most: PAGE });
  const today = useToday();
  const words = searchWords(text).join(' ');
  const query = useDiaryQuery(async (reader) => (words ? search(reader, words, most) : null), [words, most]);

  return (
    <Screen title={t`Search`}>
      <Field
        label={t`Meals, foods, symptoms and notes`}
        value={text}
        onChangeText={(typed) => ask({ text: typed, most: PAGE })}
        maxLength={SEARCH_LIMIT}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Loaded query={query}>
        {(results) => {
          if (!results)
            return (
              <EmptyState
                icon={Search}
                title={t`When did I last have that?`}
                text={t`Type a word or two. The latest days come first, and a tap opens the day.`}
              />
            );
          const { days, hasMore } = results;
          const count = days.flatMap(({ found }) => found).length;
          const summary = hasMore
            ? plural(count, { one: 'The latest entry', other: 'The latest # entries' })
            : plural(count, { one: '# entry', other: '# entries' });
          if (!count)
            return (
              <EmptyState
                announced
                icon={SearchX}
                title={t`Nothing found`}
                text={t`Try fewer words, or part of one.`}
              />
            );
          return (
            <>
              <Live says={summary}>
                <Text variant="small" color="muted">
                  {summary}
                </Text>
              </Live>
              {days.map(({ day, found }) => (
                <Stack key={day} gap="s">
                  <Heading variant="label">{dayTitle(day, today)}</Heading>
                  <List>
                    {found.map((record) => (
                      <Result key={record.id} record={record} day={day} />
                    ))}
                  </List>
                </Stack>
              ))}
              {hasMore && (
                <Button kind="secondary" label={t`Show earlier`} onPress={() => ask({ text, most: most + PAGE })} />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

function Result({ record, day }: { record: Found; day: Day }) {
  const profile = useProfile();
  const isCheckIn = record.type === 'checkIn';
  const words = isCheckIn ? { title: t`Check-in`, time: '', note: record.note } : wordsFor(record, profile);
  const picture = isCheckIn ? (
    <Emblem shape={ClipboardCheck} size={PICTURE_SIZE} />
  ) : (
    <EntryPicture record={record} size={PICTURE_SIZE} />
  );
  return (
    <Tap
      label={spokenLine([words.title, words.time].filter(Boolean).join(', '), words)}
      onPress={() => router.navigate(`/day/${day}`)}
      style={{ paddingVertical: space.xs }}
    >
      <EntryLine {...words} picture={picture} />
    </Tap>
  );
}
