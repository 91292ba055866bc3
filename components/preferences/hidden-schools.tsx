import type { Preferences } from '@earlybell/domain/contract/preferences';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { toggled } from '@/utils/toggled';

type HiddenSchoolsProps = {
  schools: Preferences['hiddenSchools'];
  /** The ids of those that are to stay hidden. */
  value: string[];
  onChange: (ids: string[]) => void;
};

export function HiddenSchools({ schools, value, onChange }: HiddenSchoolsProps): ReactNode {
  if (schools.length === 0) return null;
  return (
    <Card className="pb-0.5">
      <Text variant="heading">Hidden schools</Text>
      {schools.map(({ id, name, address }) => {
        const hidden = value.includes(id);
        const label = hidden ? 'Unhide' : 'Hide';
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={hidden ? address : 'Shows again once you save'}
            trailing={
              <Button
                variant="link"
                label={label}
                accessibilityLabel={`${label} ${name}`}
                onPress={() => onChange(toggled(value, id))}
              />
            }
          />
        );
      })}
    </Card>
  );
}
