import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';
import { useIsSample } from '@/state/diary';
import { useAnswer } from '@/state/groups/queries';
import { common } from '@/text/common';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const text = groups.rules;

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
      title={text.title}
      onClose={onClose}
      footer={<Button large label={onAccept ? text.accept : common.done} onPress={accept} />}
    >
      {text.items.map((rule, index) => (
        <Inline key={rule} gap="m" style={{ alignItems: 'flex-start' }}>
          <Text variant="strong" color="accent">
            {index + 1}
          </Text>
          <Text style={{ flex: 1 }}>{rule}</Text>
        </Inline>
      ))}
      <Text variant="small" color="muted">
        {text.enforcement}
      </Text>
    </Sheet>
  );
}

function ContactRow() {
  const contact = useAnswer('about', {}).data?.contact;
  const write = () => Linking.openURL(`mailto:${contact}`).catch(() => showErrorToast(text.noMailApp));
  return <Row icon={Mail} title={text.contact} detail={contact} onPress={contact ? write : undefined} />;
}

/** The address comes from the server, so it is shown only to those who use it already. */
export function RulesAndContact({ withContact }: { withContact: boolean }) {
  const [isOpen, setOpen] = useState(false);
  const isSample = useIsSample();
  return (
    <>
      <List>
        <Row icon={ScrollText} title={text.title} onPress={() => setOpen(true)} />
        {withContact && !isSample && <ContactRow />}
      </List>
      {isOpen && <RulesSheet onClose={() => setOpen(false)} />}
    </>
  );
}
