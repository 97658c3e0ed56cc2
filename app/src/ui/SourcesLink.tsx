import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Button } from './Button';
import { space } from './theme';

/** Goes wherever medical advice is shown, as App Review's guideline 1.4.1 asks. */
export const SourcesLink = () => (
  <Button
    kind="quiet"
    label={t`See the sources`}
    onPress={() => router.navigate('/legal/sources')}
    style={{ alignSelf: 'flex-start', marginLeft: -space.s }}
  />
);
