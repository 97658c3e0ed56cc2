import { t } from '@lingui/core/macro';
import { useDiary, useIsSample } from '@/state/diary';
import { useLocal } from '@/state/query';
import { Screen } from '@/ui/Screen';
import { Loading, ReadFailed } from '@/ui/States';
import { ReportForm } from './ReportForm';
import { DRAFT_KEY, type Draft } from './useDraft';

export function ReportScreen() {
  const isSample = useIsSample();
  const { data, failed, retry } = useLocal<Draft>(useDiary(), DRAFT_KEY);
  if (data === undefined)
    return <Screen title={t`Doctor’s report`}>{failed ? <ReadFailed retry={retry} /> : <Loading />}</Screen>;
  return <ReportForm key={String(isSample)} stored={data} />;
}
