import { DAYS_NEEDED } from '@gut-diary/core/evidence/triggers/result';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useInsightsAccess } from '@/state/entitlement';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { space } from '@/ui/theme';
import { Gate } from './Gate';
import { Results } from './Results';
import { useAnalysis } from './useAnalysis';

export function InsightsScreen() {
  const state = useAnalysis();
  const { allowed } = useInsightsAccess();
  const { stored, progress, failed, recompute } = state;
  const { loggedDays = 0, leftOutDays = 0 } = stored?.analysis ?? {};
  const showsResults = allowed && loggedDays >= DAYS_NEEDED;
  return (
    <Screen
      tab
      title={insights.title}
      action={showsResults && <Button kind="quiet" icon={RefreshCw} label={insights.recompute} onPress={recompute} />}
    >
      {stored && failed && <Notice tone="danger" text={insights.failed} />}
      {stored && progress !== null && (
        // Out of the flow, so that the list does not jump under a thumb.
        <View style={{ position: 'absolute', top: -space.xs, left: space.l, right: space.l }}>
          <ProgressBar label={insights.working} value={progress} />
        </View>
      )}
      <Gate state={state}>{(result) => <Results stored={result} />}</Gate>
      {stored && (
        <List>
          {(showsResults || leftOutDays > 0) && (
            <Row
              icon={CalendarOff}
              title={insights.leftOut.title}
              value={insights.leftOut.count(leftOutDays)}
              onPress={() => router.navigate('/insights/left-out')}
            />
          )}
          <Row icon={BookOpen} title={insights.how.title} onPress={() => router.navigate('/insights/how')} />
        </List>
      )}
    </Screen>
  );
}
