import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useChangePreferences } from '@/hooks/api/preferences';
import { toggled } from '@/utils/toggled';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export function WeekdaysOff({ saved }: { saved: number[] }): ReactElement {
  const change = useChangePreferences();
  const toast = useToast();
  const chosen = (change.isPending && change.variables.body.weekdaysOff) || saved;

  const toggle = (weekday: number): void =>
    change.mutate(
      { body: { weekdaysOff: toggled(chosen, weekday) } },
      { onError: (error) => toast.error(`Your weekdays were not saved. ${error.message}`) },
    );

  return (
    <Card className="gap-3">
      <View>
        <Text variant="heading">Days you never work</Text>
        <Text variant="caption">
          {chosen.length > 0
            ? 'Your assignments stay as they are. Tap a grey date to free just that one.'
            : 'No jobs or alerts on these weekdays.'}
        </Text>
      </View>
      <ChipGroup label="Days you never work">
        {[...new Set([...MONDAY_TO_FRIDAY, ...saved])].map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={moment.weekdaysShort(weekday)}
            accessibilityLabel={moment.weekdays(weekday)}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
