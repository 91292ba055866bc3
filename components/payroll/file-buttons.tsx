import { groupings } from '@earlybell/domain/contract/payroll';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSavePayrollFile, type FileSource } from '@/hooks/api/payroll';

type FileButtonsProps = {
  source: FileSource;
  /** What a screen reader says before "by employee". */
  action: string;
};

/** Saves a payroll file in either of its two forms. */
export function FileButtons({ source, action }: FileButtonsProps): ReactElement {
  const saving = useSavePayrollFile(source);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {groupings.map((by) => (
          <Button
            key={by}
            compact
            label={`By ${by}`}
            accessibilityLabel={`${action} by ${by}`}
            icon="download-outline"
            variant="secondary"
            busy={saving.isPending && saving.variables === by}
            disabled={saving.isPending && saving.variables !== by}
            className="grow"
            onPress={() => saving.mutate(by)}
          />
        ))}
      </View>
      {saving.error && <Banner tone="danger" message={saving.error.message} />}
    </>
  );
}
