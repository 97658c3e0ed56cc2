import { SIGNS } from '@gut-diary/core/figures/warnings/signs';
import { t } from '@lingui/core/macro';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { SourcesLink } from '@/ui/SourcesLink';
import { adviceFor } from './advice';

/** The cards' advice, to look up at any time. */
export const WarningSigns = () => (
  <Section
    title={t`When to get help`}
    note={t`The diary shows a card when it sees one of these. It sees only what you log, and it can miss things: if you are worried, feverish or losing weight, ask a doctor, card or no card.`}
  >
    <List>
      {SIGNS.map((sign) => (
        <Row key={sign} title={adviceFor(sign).name} detail={adviceFor(sign).title} />
      ))}
    </List>
    <SourcesLink />
  </Section>
);
