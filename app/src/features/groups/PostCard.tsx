import type { Post } from '@gut-diary/core/groups/responses';
import { formatDate, formatTime } from '@gut-diary/core/text/format';
import { addDays, dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { useNow } from '@/state/clock';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { radius, SERIF, space, themed } from '@/ui/theme';
import { SummaryFigures } from './SummaryFigures';

function whenOf(instant: string, now: number): string {
  const moment = localMoment(Date.parse(instant));
  const [day, today] = [dayOf(moment, 0), dayOf(localMoment(now), 0)];
  const time = formatTime(moment);
  if (day === today) return t`Today, ${time}`;
  return day === addDays(today, -1) ? t`Yesterday, ${time}` : `${formatDate(day)}, ${time}`;
}

interface Props {
  post: Post;
  isMine: boolean;
  onOptions: (post: Post) => void;
}

export function PostCard({ post, isMine, onOptions }: Props) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { nickname, body, summary, created_at } = post;
  return (
    <Card role="article" style={styles.card}>
      <Inline gap="m" style={styles.byline}>
        {!isLarge && (
          <View aria-hidden style={[styles.initial, isMine && styles.mine]}>
            <Text allowFontScaling={false} color={isMine ? 'accent' : 'muted'} style={styles.letter}>
              {[...nickname][0]?.toUpperCase()}
            </Text>
          </View>
        )}
        <Stack gap="none" grow>
          <Text variant="strong">{isMine ? t`${nickname} (you)` : nickname}</Text>
          <Text variant="caption" color="muted">
            {whenOf(created_at, useNow())}
          </Text>
        </Stack>
        <IconButton
          label={t`Options for post by ${nickname}`}
          icon={Ellipsis}
          color="muted"
          onPress={() => onOptions(post)}
        />
      </Inline>
      {body ? <Text selectable>{body}</Text> : null}
      {summary && <SummaryFigures summary={summary} />}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: space.s, paddingTop: space.m },
  byline: { marginRight: -space.s },
  initial: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  mine: { backgroundColor: colors.accentWash },
  letter: { fontFamily: SERIF, fontSize: 18 },
}));
