import { t } from '@lingui/core/macro';
import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { publisher } from '@/platform/publisher';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Props {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalScreen({ title, summary, sections }: Props) {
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
      <Section title={t({ message: 'Contact', context: 'noun' })}>
        <Text>
          {name
            ? t`Gut Diary is published by ${name}, who is responsible for the groups server.`
            : t`This copy names no publisher. Ask whoever gave it to you or runs this site.`}
        </Text>
        {email ? (
          <List>
            <Row icon={Mail} title={email} onPress={() => Linking.openURL(`mailto:${email}`).catch(() => undefined)} />
          </List>
        ) : null}
      </Section>
    </Screen>
  );
}
