import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { publisher } from '@/platform/publisher';
import { legal, type LegalDocument } from '@/text/legal';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function LegalScreen({ title, summary, sections }: LegalDocument) {
  const { name, email } = publisher;
  return (
    <Screen title={title}>
      <Card>
        <Text>{summary}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
      <Section title={legal.contact}>
        <Text>{name ? legal.publishedBy(name) : legal.unpublished}</Text>
        {email ? (
          <List>
            <Row icon={Mail} title={email} onPress={() => Linking.openURL(`mailto:${email}`).catch(() => undefined)} />
          </List>
        ) : null}
      </Section>
    </Screen>
  );
}
