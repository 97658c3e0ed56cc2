import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/Notice';

export const ClashNotice = ({ children }: { children?: ReactNode }) => (
  <Notice
    tone="caution"
    title={t`More than one food test is open`}
    text={t`They were started on different devices. A test is only fair on its own, so choose one to keep.`}
  >
    {children}
  </Notice>
);
