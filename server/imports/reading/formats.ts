import type { ImportKind } from '@earlybell/domain/contract/imports';
import type { FileFormat } from './file-format';
import { rosterFormat, type RosterRow } from './roster-format';
import { schoolFormat, type SchoolRow } from './school-format';

export interface RowOf {
  roster: RosterRow;
  schools: SchoolRow;
}

export const formats: { [Kind in ImportKind]: FileFormat<string, RowOf[Kind]> } = {
  roster: rosterFormat,
  schools: schoolFormat,
};
