import { useDiary, useIsSample } from '@/state/diary';
import { useLocal } from '@/state/query';
import { reportText as text } from '@/text/report';
import { Screen } from '@/ui/Screen';
import { Loading, ReadFailed } from '@/ui/States';
import { DRAFT_KEY, ReportForm, type Draft } from './ReportForm';

export function ReportScreen() {
  const isSample = useIsSample();
  const { data, failed, retry } = useLocal<Draft>(useDiary(), DRAFT_KEY);
  if (data === undefined)
    return <Screen title={text.title}>{failed ? <ReadFailed retry={retry} /> : <Loading />}</Screen>;
  return <ReportForm key={String(isSample)} stored={data} />;
}
