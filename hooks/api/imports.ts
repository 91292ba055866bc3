import {
  importRoutes,
  writeColumns,
  type Columns,
  type ImportKind,
  type ImportReport,
} from '@earlybell/domain/contract/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '@/utils/pick-spreadsheet';
import { callApi } from './client';
import { refresh } from './query-client';

export interface Attempt {
  file: PickedFile;
  dryRun: boolean;
  columns?: Columns;
}

interface FileImport {
  send: (attempt: Attempt) => void;
  underWay?: Attempt;
  /** The last attempt that was answered. It stays while the same file is sent again. */
  answered?: Attempt & { report: ImportReport };
  failed?: { attempt: Attempt; error: Error };
}

export function useFileImport(kind: ImportKind): FileImport {
  const [answered, setAnswered] = useState<FileImport['answered']>();
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: ({ file, dryRun, columns }: Attempt) =>
      callApi(importRoutes[kind], {
        query: { dryRun, columns: columns && writeColumns(columns) },
        body: file.bytes,
      }),
    onSuccess: (report, attempt) => setAnswered({ ...attempt, report }),
    onSettled: (_report, _error, { dryRun }) => {
      if (!dryRun) void refresh('/dispatch');
    },
  });

  return {
    send: mutate,
    underWay: isPending ? variables : undefined,
    answered: answered?.file === variables?.file ? answered : undefined,
    failed: error ? { attempt: variables, error } : undefined,
  };
}
