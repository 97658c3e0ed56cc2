import { LegalScreen } from '@/features/legal/LegalScreen';
import { privacyPolicy } from '@/text/privacyPolicy';

export default function PrivacyPolicy() {
  return <LegalScreen {...privacyPolicy} />;
}
