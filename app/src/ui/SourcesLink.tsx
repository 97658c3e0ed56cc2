import { router } from 'expo-router';
import { sourcesText } from '@/text/sources';
import { Button } from './Button';
import { space } from './theme';

/** Goes wherever medical advice is shown, as App Review's guideline 1.4.1 asks. */
export const SourcesLink = () => (
  <Button
    kind="quiet"
    label={sourcesText.link}
    onPress={() => router.navigate('/legal/sources')}
    style={{ alignSelf: 'flex-start', marginLeft: -space.s }}
  />
);
