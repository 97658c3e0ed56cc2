import { LegalScreen } from '@/features/legal/LegalScreen';
import { terms } from '@/text/terms';

export default function Terms() {
  return <LegalScreen {...terms} />;
}
