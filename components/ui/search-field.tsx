import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      labelHidden
      role="searchbox"
      icon="search-outline"
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
