import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space, TOUCH } from '@/ui/theme';
import type { EntryWords } from './words';

export const PICTURE_SIZE = 36;

/** Where the words begin. */
export const INDENT = PICTURE_SIZE + 2 * space.m;

export const spokenLine = (title: string, { signs, about, note }: EntryWords): string =>
  [title, signs, about, note].filter(Boolean).join('. ');

interface Props extends EntryWords {
  picture: ReactNode;
  prominent?: boolean;
}

/** An entry as it reads on a day, among search results, and above what came before it. */
export function EntryLine({ picture, title, time, signs, about, note, prominent }: Props) {
  const isLarge = useLargeText();
  return (
    <Inline gap="m" style={[styles.line, prominent && styles.roomy]}>
      <View style={styles.picture}>{picture}</View>
      <Stack gap="none" grow style={!prominent && styles.words}>
        <View style={!isLarge && styles.head}>
          <Text variant={prominent ? 'strong' : 'body'} style={!isLarge && styles.title}>
            {title}
          </Text>
          <Text variant="small" color="muted" style={styles.time}>
            {time}
          </Text>
        </View>
        {signs ? <Text variant="small">{signs}</Text> : null}
        {about ? (
          <Text variant={prominent ? 'caption' : 'small'} color="muted">
            {about}
          </Text>
        ) : null}
        {note ? (
          <Text variant="small" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, alignItems: 'flex-start', paddingHorizontal: space.m, paddingVertical: space.xs },
  roomy: { paddingVertical: 10 },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, alignItems: 'center', justifyContent: 'center' },
  // As much as centres one line beside the picture.
  words: { paddingVertical: 7 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  time: { fontVariant: ['tabular-nums'] },
  note: { marginTop: space.xs, fontStyle: 'italic' },
});
