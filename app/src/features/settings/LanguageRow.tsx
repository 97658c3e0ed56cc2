import { LANGUAGE_CODES, LANGUAGES, type Language } from '@gut-diary/core/text/i18n';
import { t } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import { showErrorToast } from '@/platform/toast';
import { useOwnDiary } from '@/state/diary';
import { chooseLanguage, deviceLanguage, useLanguage } from '@/state/language';
import { Choice } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { SheetRow } from './SheetRow';

export function LanguageRow() {
  const own = useOwnDiary();
  const { chosen, spoken } = useLanguage();
  const options = [
    { value: null, label: t`Automatic (${{ language: LANGUAGES[deviceLanguage()].name }})` },
    ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name })),
  ];
  const choose = (language: Language | null) =>
    void chooseLanguage(own, language).catch(() => showErrorToast(t`The language could not be changed. Try again.`));
  return (
    <SheetRow icon={Languages} title={t`Language`} value={LANGUAGES[spoken].name}>
      <Choice label={t`Language`} options={options} value={chosen} onChange={choose} />
      <Text variant="small" color="muted">
        {t`The translations were written by a language model. Widgets and shortcuts keep to the phone’s language.`}
      </Text>
    </SheetRow>
  );
}
