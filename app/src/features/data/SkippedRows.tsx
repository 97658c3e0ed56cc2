import type { Skipped } from '@gut-diary/core/files/import/reading';
import { plural } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { Section } from '@/ui/Card';
import { Row } from '@/ui/List';
import { ShortList } from './ShortList';

const FIRST_LINES = 8;
const MORE_LINES = 200;

interface Group {
  file: string;
  reason: string;
  lines: number[];
}

/** Rows with one reason go together. Rare reasons come first: they are the ones that can be put right. */
function grouped(skipped: readonly Skipped[]): Group[] {
  const groups = new Map<string, Group>();
  for (const { file, line, reason } of skipped) {
    const group = groups.get(file + reason) ?? { file, reason, lines: [] };
    group.lines.push(line);
    groups.set(file + reason, group);
  }
  return [...groups.values()].sort((a, b) => a.lines.length - b.lines.length);
}

export function SkippedRows({ skipped, withFiles }: { skipped: readonly Skipped[]; withFiles: boolean }) {
  const groups = useMemo(() => grouped(skipped), [skipped]);
  if (!groups.length) return null;
  return (
    <Section title={plural({ count: skipped.length }, { one: 'Skipped: # row', other: 'Skipped: # rows' })}>
      <ShortList items={groups}>
        {(group) => <Reason key={group.file + group.reason} {...group} file={withFiles ? group.file : ''} />}
      </ShortList>
    </Section>
  );
}

function Reason({ file, reason, lines }: Group) {
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.max(0, lines.length - shown);
  const numbers = lines.slice(0, shown).join(', ');
  const where = more
    ? plural(more, { one: `Lines ${numbers} and # more`, other: `Lines ${numbers} and # more` })
    : plural({ count: lines.length }, { one: `Line ${numbers}`, other: `Lines ${numbers}` });
  return (
    <Row
      title={reason}
      detail={[file, where].filter(Boolean).join(' · ')}
      onPress={more ? () => setShown(shown + MORE_LINES) : undefined}
    />
  );
}
