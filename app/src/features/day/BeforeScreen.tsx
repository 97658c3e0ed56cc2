import { beforeRange, whatCameBefore, type Before } from '@gut-diary/core/diary/before';
import { sleepText } from '@gut-diary/core/diary/records/checkIn';
import type { DiarySlice, Outcome } from '@gut-diary/core/diary/slice';
import type { Reader } from '@gut-diary/core/diary/store/reader';
import { timeBetween } from '@gut-diary/core/diary/timeline';
import { formatDay, formatDuration } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import Brain from 'lucide-react-native/icons/brain';
import Moon from 'lucide-react-native/icons/moon';
import SearchX from 'lucide-react-native/icons/search-x';
import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';
import { useToday } from '@/state/clock';
import { useDiaryQuery } from '@/state/query';
import { openSheet } from '@/state/sheets';
import { facts, stressLevelName } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { EntryPicture } from '@/ui/EntryPicture';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { EntryLine, PICTURE_SIZE } from './EntryLine';
import { dayTitle, timeOf, wordsFor } from './words';

interface Props {
  entry: Outcome;
  slice: DiarySlice;
}

async function read(reader: Reader, type: unknown, id: unknown): Promise<Props | null> {
  const entry = await reader.record(type === 'symptom' ? 'symptom' : 'event', String(id));
  const { dayStartHour } = (await reader.profile()).settings;
  return entry && { entry, slice: await reader.slice(beforeRange(entry, dayStartHour)) };
}

export function BeforeScreen() {
  const { type, id } = useLocalSearchParams();
  const query = useDiaryQuery((reader) => read(reader, type, id), [type, id]);
  return (
    <Screen title={t`What came before`}>
      <Loaded query={query}>
        {(found) =>
          found ? (
            <Description {...found} />
          ) : (
            <EmptyState icon={SearchX} title={t`This entry is not in your diary`} text={t`It may have been deleted.`} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Description({ entry, slice }: Props) {
  const today = useToday();
  const day = slice.range.to;
  const { intakes, nights, stress } = whatCameBefore(entry, slice);
  const picture = <EntryPicture record={entry} size={PICTURE_SIZE} />;
  return (
    <>
      <List>
        <EntryLine {...wordsFor(entry, slice)} about={dayTitle(day, today)} picture={picture} prominent />
      </List>
      <Notice
        text={t`A description of the day and a half before, not a cause. Only comparing many good and bad days can show whether a food matters.`}
      />
      <Section title={t`Food, drink and medicine`}>
        {intakes.length ? (
          <List>
            {intakes.map((sitting) => (
              <Sitting key={sitting[0].id} sitting={sitting} entry={entry} slice={slice} />
            ))}
          </List>
        ) : (
          <>
            <Text color="muted">{t`Nothing was logged in that time.`}</Text>
            {day <= today && (
              <Button
                kind="secondary"
                icon={Utensils}
                label={t`Add what you ate`}
                onPress={() => openSheet({ name: 'food', day })}
              />
            )}
          </>
        )}
      </Section>
      <Section title={t`Sleep and stress`}>
        <List>
          {nights.map((night) => {
            const date = formatDay(night.day);
            return <Row key={date} icon={Moon} title={sleepText(night.sleep)} detail={t`The night before ${date}`} />;
          })}
          {!nights.length && (
            <Row
              icon={Moon}
              title={t`Sleep`}
              value={t`Not logged`}
              onPress={day <= today ? () => openSheet({ name: 'checkIn', day }) : undefined}
            />
          )}
          <Row
            icon={Brain}
            title={t`Highest stress`}
            value={stress === null ? t`Not logged` : stressLevelName(stress)}
          />
        </List>
      </Section>
    </>
  );
}

function Sitting({ sitting, entry, slice }: Props & { sitting: Before['intakes'][number] }) {
  const [first] = sitting;
  const gap = timeBetween(first, entry);
  const duration = gap !== null && formatDuration(gap);
  return (
    <View accessible>
      <EntryLine
        picture={<EntryPicture record={first} size={PICTURE_SIZE} />}
        title={facts(...sitting.map((intake) => wordsFor(intake, slice).title))}
        time={timeOf(first)}
        about={facts(duration && t`${duration} before`, formatDay(dayOf(first, slice.settings.dayStartHour)))}
      />
    </View>
  );
}
