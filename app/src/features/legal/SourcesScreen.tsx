import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { showErrorToast } from '@/platform/toast';
import { sourcesText as text } from '@/text/sources';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const open = (url: string) => Linking.openURL(url).catch(() => showErrorToast(text.notOpened));

export const SourcesScreen = () => (
  <Screen title={text.title}>
    <Card>
      <Text>{text.intro}</Text>
    </Card>
    {text.topics.map(({ heading, note, sources }) => (
      <Section key={heading} title={heading} note={note}>
        <List>
          {sources.map(({ title, detail, url }) => (
            <Row key={url} icon={ExternalLink} title={title} detail={detail} onPress={() => open(url)} />
          ))}
        </List>
      </Section>
    ))}
  </Screen>
);
