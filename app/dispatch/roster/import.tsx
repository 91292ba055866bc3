import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/imports/import-screen';

export default function ImportRosterScreen(): ReactElement {
  return <ImportScreen kind="roster" />;
}
