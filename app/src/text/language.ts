import '@/platform/pluralRules';
import { ENGLISH, localeFor, speak } from '@gut-diary/core/text/i18n';
import { locale } from '@/platform/locale';

speak({ ...ENGLISH, locale: localeFor('en', locale.tag, locale.region), uses24hourClock: locale.uses24hourClock });
