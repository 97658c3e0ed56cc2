import { t } from '@lingui/core/macro';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';
import { useIsSample } from '@/state/diary';
import { useAnswer } from '@/state/groups/queries';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const rules = () => [
  t`Be kind. Abuse, hate, threats and sexual content are not tolerated. Frank talk about bowels is welcome.`,
  t`Share what happened to you. Do not diagnose others, or tell them to stop a treatment.`,
  t`No selling, spam or miracle cures.`,
  t`What is said in the group stays in the group.`,
];

/** With `onAccept`, it stands between the user and their first post. */
export function RulesSheet({ onAccept, onClose }: { onAccept?: () => Promise<void>; onClose: () => void }) {
  const sheet = useRef<SheetHandle>(null);
  const accept = async () => {
    await onAccept?.();
    sheet.current?.close();
  };
  return (
    <Sheet
      ref={sheet}
      title={t`Group rules`}
      onClose={onClose}
      footer={<Button large label={onAccept ? t`Accept and post` : t`Done`} onPress={accept} />}
    >
      {rules().map((rule, index) => (
        <Inline key={rule} gap="m" style={{ alignItems: 'flex-start' }}>
          <Text variant="strong" color="accent">
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{rule}</Text>
        </Inline>
      ))}
      <Text variant="small" color="muted">
        {t`You can report or block anyone. Reports are reviewed within 24 hours, and those who break the rules are banned. Posts are stored on our server, where the operator can read them.`}
      </Text>
    </Sheet>
  );
}

function ContactRow() {
  const contact = useAnswer('about', {}).data?.contact;
  const write = () => Linking.openURL(`mailto:${contact}`).catch(() => showErrorToast(t`No mail app could be opened.`));
  return <Row icon={Mail} title={t`Contact the operator`} detail={contact} onPress={contact ? write : undefined} />;
}

/** The address comes from the server, so it is shown only to those who use it already. */
export function RulesAndContact({ withContact }: { withContact: boolean }) {
  const [isOpen, setOpen] = useState(false);
  const isSample = useIsSample();
  return (
    <>
      <List>
        <Row icon={ScrollText} title={t`Group rules`} onPress={() => setOpen(true)} />
        {withContact && !isSample && <ContactRow />}
      </List>
      {isOpen && <RulesSheet onClose={() => setOpen(false)} />}
    </>
  );
}
