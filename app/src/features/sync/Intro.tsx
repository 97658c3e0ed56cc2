import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useIsSample } from '@/state/diary';
import { Card } from '@/ui/Card';
import { Icon, type IconShape } from '@/ui/Icon';
import { Live } from '@/ui/Live';
import { Badge } from '@/ui/Notice';
import { Heading, Text } from '@/ui/Text';

interface Props {
  icon: IconShape;
  title: string;
  text: string;
  children?: ReactNode;
}

/** The card that opens the Sync and Backup screens. */
export function Intro({ icon, title, text, children }: Props) {
  return (
    <Card>
      <Icon shape={icon} size={28} color="accent" />
      <Heading>{title}</Heading>
      <Live says={text}>
        <Text color="muted">{text}</Text>
      </Live>
      {children}
      {useIsSample() && <Badge tone="caution" text={t`This is about your own diary, not the sample.`} />}
    </Card>
  );
}
