import type { School } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SchoolSheet } from '@/components/schools/school-sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { SearchPicker, usePickerSearch, type PickerProps } from '@/components/ui/search-picker';
import { useSchools } from '@/hooks/api/schools';

export function SchoolPicker(props: PickerProps<School>): ReactElement {
  const search = usePickerSearch();
  const matches = useSchools(search.query);
  const [adding, setAdding] = useState(false);
  return (
    <View>
      <SearchPicker<School>
        {...props}
        placeholder="Search schools"
        search={search}
        matches={matches}
        titleOf={(school) => school.name}
        subtitleOf={(school) => school.address}
        noMatch={search.typed ? 'No school has that name.' : 'There are no schools yet.'}
      >
        <Divider />
        <Button variant="link" icon="add" label="Add a school" onPress={() => setAdding(true)} />
      </SearchPicker>
      {adding && <SchoolSheet onClose={() => setAdding(false)} onSaved={props.onChange} />}
    </View>
  );
}
