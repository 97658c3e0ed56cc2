import { DAYS_NEEDED } from '@gut-diary/core/evidence/triggers/result';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useInsightsAccess } from '@/state/entitlement';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { space } from '@/ui/theme';
import { Gate } from './Gate';
import { Results } from './Results';
import { useAnalysis } from './useAnalysis';

/** Its children follow the list. */
export function InsightsScreen({ children }: { children?: ReactNode }) {
  const state = useAnalysis();
  const { allowed } = useInsightsAccess();
  const { stored, progress, failed, recompute } = state;
  const { loggedDays = 0, leftOutDays = 0 } = stored?.analysis ?? {};
  const showsResults = allowed && loggedDays >= DAYS_NEEDED;
  return (
    <Screen
      tab
      title={t`Insights`}
      action={showsResults && <Button kind="quiet" icon={RefreshCw} label={t`Recompute`} onPress={recompute} />}
    >
      {stored && failed && (
        <Notice tone="danger" text={t`The list could not be brought up to date. Nothing in your diary has changed.`} />
      )}
      {stored && progress !== null && (
        // Out of the flow, so that the list does not jump under a thumb.
        <View style={{ position: 'absolute', top: -space.xs, left: space.l, right: space.l }}>
          <ProgressBar label={t`Looking for patterns`} value={progress} />
        </View>
      )}
      <Gate state={state}>{(result, nameOf) => <Results stored={result} nameOf={nameOf} />}</Gate>
      {children}
      {stored && (
        <List>
          {(showsResults || leftOutDays > 0) && (
            <Row
              icon={CalendarOff}
              title={t`Days left out`}
              value={plural(leftOutDays, { 0: 'None', one: '# day', other: '# days' })}
              onPress={() => router.navigate('/insights/left-out')}
            />
          )}
          <Row icon={BookOpen} title={t`How this works`} onPress={() => router.navigate('/insights/how')} />
        </List>
      )}
    </Screen>
  );
}
