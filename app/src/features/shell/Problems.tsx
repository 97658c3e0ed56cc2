import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { common } from '@/text/common';
import { shell } from '@/text/shell';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { Frame } from './Frame';

/** The error itself is not shown: it could quote an entry. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  return (
    <Frame centred>
      <EmptyState level={1} icon={TriangleAlert} title={shell.crashed.title} text={shell.crashed.body}>
        <Button label={common.tryAgain} onPress={retry} />
      </EmptyState>
    </Frame>
  );
}

export function NotFound() {
  return (
    <Screen title={shell.notFound.title}>
      <EmptyState icon={Compass} title={shell.notFound.heading} text={shell.notFound.body}>
        <Button label={shell.notFound.home} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
