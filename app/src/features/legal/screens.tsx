import { privacyPolicy } from '@/text/privacyPolicy';
import { terms } from '@/text/terms';
import { LegalScreen } from './LegalScreen';

export const PrivacyPolicyScreen = () => <LegalScreen {...privacyPolicy} />;

export const TermsScreen = () => <LegalScreen {...terms} />;
