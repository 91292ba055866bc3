import type { DispatchSchool } from '@earlybell/domain/contract/schools';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useChangeSchool } from '@/hooks/api/schools';

type RetireSchoolProps = { school: DispatchSchool; onDone: () => void };

export function RetireSchool({ school, onDone }: RetireSchoolProps): ReactElement {
  const { id, name, retired } = school;
  const change = useChangeSchool();
  const toast = useToast();

  function onSuccess(): void {
    toast.show(retired ? `${name} is back in use.` : `${name} is retired.`);
    onDone();
  }

  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="caption" className="shrink grow basis-[8rem]">
          {retired
            ? 'This school is retired, so no job can be posted there.'
            : 'A retired school leaves Post Job. Its jobs and hours stay.'}
        </Text>
        <Button
          compact
          label={retired ? 'Bring back' : 'Retire'}
          variant={retired ? 'secondary' : 'danger'}
          busy={change.isPending}
          onPress={() =>
            change.mutate({ params: { id }, body: { retired: !retired } }, { onSuccess })
          }
        />
      </View>
      {change.error && <Banner tone="danger" message={change.error.message} />}
    </>
  );
}
