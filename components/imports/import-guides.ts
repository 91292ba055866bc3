import type { ImportKind } from '@earlybell/domain/contract/imports';
import type { IconName } from '@/components/ui/icon';

interface ImportGuide {
  title: string;
  template: string;
  facts: { icon: IconName; title: string; subtitle: string }[];
}

export const importGuides: Record<ImportKind, ImportGuide> = {
  roster: {
    title: 'Import roster',
    template: 'Employee ID,Last name,First name,Email,Status\r\n',
    facts: [
      {
        icon: 'grid-outline',
        title: 'An employee ID and a name in each row',
        subtitle: 'Email and status are optional. Other columns are ignored.',
      },
      {
        icon: 'sync-outline',
        title: 'A known ID updates that person',
        subtitle: 'Nobody is deactivated for being absent from the file.',
      },
    ],
  },
  schools: {
    title: 'Import schools',
    template: 'School name,Address,City,State,ZIP code,Latitude,Longitude\r\n',
    facts: [
      {
        icon: 'grid-outline',
        title: 'A name and an address in each row',
        subtitle: 'With coordinates, distances are exact. Other columns are ignored.',
      },
      {
        icon: 'sync-outline',
        title: 'A known school is updated',
        subtitle: 'It is known by its name and address together.',
      },
    ],
  },
};
