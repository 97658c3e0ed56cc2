import { t } from '@lingui/core/macro';
import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { Frame } from './Frame';

/** The error itself is not shown: it could quote an entry. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  return (
    <Frame centred>
      <EmptyState level={1} icon={TriangleAlert} title={t`Something went wrong`} text={t`Your saved entries are safe.`}>
        <Button label={t`Try again`} onPress={retry} />
      </EmptyState>
    </Frame>
  );
}

export function NotFound() {
  return (
    <Screen title={t`Nothing here`}>
      <EmptyState icon={Compass} title={t`This page does not exist`} text={t`The link may be out of date.`}>
        <Button label={t`Go to the diary`} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
