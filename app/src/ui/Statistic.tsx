import { t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Heading, Text } from './Text';
import { space, TOUCH } from './theme';

type Notes = (string | false)[];

interface Props {
  sentence: string;
  /** How it is counted, one tap away. */
  method: Notes;
  /** What the figure leaves out in this diary, always shown. */
  caveats?: Notes;
  children: ReactNode;
}

/** One plain sentence above one simple graphic. */
export function Statistic({ sentence, method, caveats = [], children }: Props) {
  const [isOpen, setOpen] = useState(false);
  const notes = [...caveats, ...(isOpen ? method : [])].filter(Boolean).join(' ');
  return (
    <Card>
      <Inline gap="none" style={{ alignItems: 'flex-start' }}>
        <Heading style={{ flex: 1, fontSize: 18, lineHeight: 24 }}>{sentence}</Heading>
        <Tap label={t`How this is counted`} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={CORNER}>
          <Icon shape={Info} size={18} color={isOpen ? 'accent' : 'muted'} />
        </Tap>
      </Inline>
      {notes ? (
        <Text variant="small" color="muted">
          {notes}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const CORNER = {
  width: TOUCH,
  height: TOUCH,
  marginVertical: -10,
  marginRight: -space.m,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
