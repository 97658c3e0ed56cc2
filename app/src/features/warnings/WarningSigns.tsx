import { SIGNS } from '@gut-diary/core/figures/warnings/signs';
import { warningText as text } from '@/text/warnings';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { SourcesLink } from '@/ui/SourcesLink';

/** The cards' advice, to look up at any time. */
export const WarningSigns = () => (
  <Section title={text.list.title} note={text.list.note}>
    <List>
      {SIGNS.map((sign) => (
        <Row key={sign} title={text.signs[sign].name} detail={text.signs[sign].title} />
      ))}
    </List>
    <SourcesLink />
  </Section>
);
