// The one way in to these long pages, which keeps them out of a browser's first screen.
export { PrivacyPolicyScreen } from './PrivacyPolicyScreen';
export { SourcesScreen } from './SourcesScreen';
export { TermsScreen } from './TermsScreen';
