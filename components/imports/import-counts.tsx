import type { ImportReport } from '@earlybell/domain/contract/imports';
import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/hero-card';
import { StatRow } from '@/components/ui/stat-row';
import { SuccessReceipt } from '@/components/ui/success-receipt';
import { ProblemList } from './problem-list';

const countsOf = ({
  added,
  updated,
  unchanged,
  problems,
}: ImportReport): { label: string; value: string }[] =>
  Object.entries({
    New: added,
    Changed: updated,
    Same: unchanged,
    'Left out': problems.length,
  }).map(([label, count]) => ({ label, value: count.toLocaleString('en-US') }));

export function PreviewCounts({ report }: { report: ImportReport }): ReactElement {
  return (
    <HeroCard>
      <StatRow variant="hero" stats={countsOf(report)} />
    </HeroCard>
  );
}

export function ImportReceipt({
  report,
  fileName,
}: {
  report: ImportReport;
  fileName: string;
}): ReactElement {
  return (
    <SuccessReceipt title="Imported" message={fileName} rows={countsOf(report)}>
      <ProblemList problems={report.problems} />
    </SuccessReceipt>
  );
}
