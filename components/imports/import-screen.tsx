import type { ImportKind } from '@earlybell/domain/contract/imports';
import { formatCount } from '@earlybell/domain/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useToast } from '@/components/ui/toast';
import { useFileImport } from '@/hooks/api/imports';
import { pickSpreadsheet } from '@/utils/pick-spreadsheet';
import { ColumnChoices } from './column-choices';
import { ImportReceipt, PreviewCounts } from './import-counts';
import { importGuides } from './import-guides';
import { ImportIntro } from './import-intro';
import { ImportProgress } from './import-progress';
import { ProblemList } from './problem-list';

/** Pick a file, look over the preview, confirm. */
export function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const { send, underWay, answered, failed } = useFileImport(kind);
  const toast = useToast();

  const pick = (): Promise<void> =>
    pickSpreadsheet().then(
      (file) => file && send({ file, dryRun: true }),
      (error: Error) => toast.error(error.message),
    );

  const frame = {
    title: importGuides[kind].title,
    back: `/dispatch/${kind}`,
    narrow: true,
    banner: failed ? (
      <FailureBanner error={failed.error} onRetry={() => send(failed.attempt)} />
    ) : (
      <OfflineBanner />
    ),
  } as const;
  const progress = underWay && <ImportProgress attempt={underWay} />;

  if (!answered || underWay?.dryRun === false) {
    return (
      <Screen {...frame}>
        {progress}
        {underWay ? <Skeleton rows={3} /> : <ImportIntro kind={kind} onPick={pick} />}
      </Screen>
    );
  }

  const { file, report, dryRun } = answered;
  if (!dryRun) {
    return (
      <Screen
        {...frame}
        footer={<Button label="Done" onPress={() => router.dismissTo(frame.back)} />}
      >
        <ImportReceipt report={report} fileName={file.name} />
      </Screen>
    );
  }

  const changes = report.added + report.updated;
  // A problem such as a missing column stops the whole file, which "1 left out" would hide.
  const blocker =
    changes + report.unchanged === 0 && report.problems.length === 1 && report.problems[0];
  return (
    <Screen
      {...frame}
      hero={!blocker && <PreviewCounts report={report} />}
      footer={
        <Button
          label={changes > 0 ? `Import ${formatCount(changes, 'row')}` : 'Nothing to import'}
          disabled={changes === 0}
          busy={underWay !== undefined}
          onPress={() => send({ file, columns: report.columns, dryRun: false })}
        />
      }
    >
      {progress ?? (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={file.name}
            subtitle="Nothing is saved yet"
            trailing={<Button variant="link" label="Replace" onPress={pick} />}
          />
        </RowGroup>
      )}
      {report.warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {blocker ? (
        <Banner tone="danger" lead={`Row ${blocker.row}.`} message={blocker.message} />
      ) : (
        <ProblemList problems={report.problems} />
      )}
      <ColumnChoices
        kind={kind}
        headings={report.headings}
        columns={underWay?.columns ?? report.columns}
        onChange={(columns) => send({ file, columns, dryRun: true })}
      />
    </Screen>
  );
}
