import {
  importFields,
  type Columns,
  type ImportKind,
  type ImportReport,
} from '@earlybell/domain/contract/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';

const NONE = -1;

type ColumnChoicesProps = {
  kind: ImportKind;
  headings: ImportReport['headings'];
  columns: Columns;
  onChange: (columns: Columns) => void;
};

export function ColumnChoices({
  kind,
  headings,
  columns,
  onChange,
}: ColumnChoicesProps): ReactElement {
  const options = [
    { value: NONE, label: 'None' },
    ...headings.map(({ title }, column) => ({ value: column, label: title })),
  ];
  return (
    <>
      <SectionLabel>Columns taken</SectionLabel>
      <Card className="flex-row flex-wrap gap-3">
        {Object.entries(importFields[kind]).map(([field, label]) => (
          <View key={field} className="min-w-[8rem] shrink grow basis-[40%] gap-1">
            <SelectField
              label={label}
              options={options}
              placeholder="None"
              value={columns[field]}
              onChange={(column) =>
                onChange({ ...columns, [field]: column === NONE ? undefined : column })
              }
            />
            <Text variant="caption" numberOfLines={1}>
              {headings[columns[field] ?? NONE]?.example}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
