import type { ImportKind } from '@earlybell/domain/contract/imports';
import type { FileFormat } from './file-format';
import type { RosterRow } from './roster-format';
import type { SchoolRow } from './school-format';

export interface RowOf {
  roster: RosterRow;
  schools: SchoolRow;
}

/** Loaded on demand, because schools bring 100 MB of ZIP codes with them. */
export const formats: { [Kind in ImportKind]: () => Promise<FileFormat<string, RowOf[Kind]>> } = {
  roster: async () => (await import('./roster-format')).rosterFormat,
  schools: async () => (await import('./school-format')).schoolFormat,
};
