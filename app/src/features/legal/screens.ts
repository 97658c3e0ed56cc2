export { PrivacyPolicyScreen, SourcesScreen, TermsScreen } from './lazy';
