import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useConfig } from '@/hooks/api/config';
import { toggled } from '@/utils/toggled';

type SubjectChoiceProps = { value: string[]; onChange: (subjects: string[]) => void };

export function SubjectChoice({ value, onChange }: SubjectChoiceProps): ReactElement {
  const config = useConfig();
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">Subjects</Text>
        <Text variant="caption">Pick none to see all</Text>
      </View>
      <QueryState query={config} part>
        {({ subjects }) => (
          <ChipGroup label="Subjects">
            {/* A chosen subject that the employer has since dropped can still be unticked. */}
            {[...new Set([...subjects, ...value])].map((subject) => (
              <Chip
                key={subject}
                role="checkbox"
                label={subject}
                selected={value.includes(subject)}
                onPress={() => onChange(toggled(value, subject))}
              />
            ))}
          </ChipGroup>
        )}
      </QueryState>
    </Card>
  );
}
