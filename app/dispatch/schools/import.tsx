import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/imports/import-screen';

export default function ImportSchoolsScreen(): ReactElement {
  return <ImportScreen kind="schools" />;
}
