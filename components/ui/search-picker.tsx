import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View, type TextInput } from 'react-native';

import { useDebounced } from '@/hooks/use-debounced';
import { classNames } from '@/utils/class-names';

import { ListRow } from './list-row';
import { QueryState, type Query } from './query-state';
import { SearchField } from './search-field';
import { Text } from './text';

const MATCHES_SHOWN = 5;
const arrowSteps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface PickerSearch {
  typed: string;
  setTyped: (typed: string) => void;
  query: { search: string; limit: number };
}

export function usePickerSearch(): PickerSearch {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, query: { search: useDebounced(typed), limit: MATCHES_SHOWN } };
}

export type PickerProps<Item> = {
  ref?: Ref<Pick<TextInput, 'focus'>>;
  label: string;
  value: Item | null;
  onChange: (item: Item | null) => void;
  /** Enter, once something is picked. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  error?: string;
};

type SearchPickerProps<Item> = PickerProps<Item> & {
  placeholder: string;
  search: PickerSearch;
  matches: Query<unknown> & { items: Item[]; isPlaceholderData: boolean };
  titleOf: (item: Item) => string;
  subtitleOf: (item: Item) => string;
  noMatch: string;
  /** A last row under the matches. */
  children?: ReactNode;
};

/** Picks one of a long list by typing. The arrow keys and Enter work as in a browser's own list. */
export function SearchPicker<Item extends { id: string }>({
  ref,
  value,
  onChange,
  onSubmit,
  autoFocus,
  search,
  matches,
  titleOf,
  subtitleOf,
  noMatch,
  children,
  ...field
}: SearchPickerProps<Item>): ReactElement {
  const input = useRef<TextInput>(null);
  const [visited, setVisited] = useState(false);
  const [position, setPosition] = useState(0);
  const { items } = matches;
  const upToDate = search.query.search === search.typed && !matches.isPlaceholderData;
  const highlighted = upToDate ? items[position] : undefined;
  // A quick typist presses Enter before the matches for the last letters have come.
  const enterIsWaiting = useRef(false);

  function pick(item: Item): void {
    enterIsWaiting.current = false;
    onChange(item);
    if (Platform.OS !== 'web') input.current?.blur();
  }

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  // A moment late, so that a sheet can first note where the focus is to return.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, [autoFocus]);

  useEffect(() => {
    if (enterIsWaiting.current && highlighted) pick(highlighted);
  });

  return (
    <View className="gap-1.5">
      <SearchField
        {...field}
        ref={input}
        labelHidden={false}
        value={value ? titleOf(value) : search.typed}
        // Two may share a name.
        hint={value ? subtitleOf(value) : undefined}
        blurOnSubmit={false}
        onFocus={() => setVisited(true)}
        onChangeText={(typed) => {
          enterIsWaiting.current = false;
          search.setTyped(typed);
          setPosition(0);
          setVisited(true);
          if (value) onChange(null);
        }}
        onKeyPress={(event) => {
          const step = arrowSteps[event.nativeEvent.key];
          if (!step) return;
          event.preventDefault();
          if (items[position + step]) setPosition(position + step);
        }}
        onSubmitEditing={() => {
          if (value) onSubmit?.();
          else if (highlighted) pick(highlighted);
          else enterIsWaiting.current = true;
        }}
      />
      {visited && !value && (
        <View
          role="group"
          aria-label="Matches"
          className="overflow-hidden rounded-field border border-line"
        >
          <QueryState query={matches} part>
            {() =>
              items.length === 0 ? (
                <Text role="status" variant="label" className="p-3">
                  {noMatch}
                </Text>
              ) : (
                items.map((item) => (
                  <View
                    key={item.id}
                    className={classNames(
                      'border-l-4 px-2',
                      item === highlighted ? 'border-action bg-sheet' : 'border-transparent',
                    )}
                  >
                    <ListRow
                      title={titleOf(item)}
                      subtitle={subtitleOf(item)}
                      chevron={false}
                      onPress={() => pick(item)}
                    />
                  </View>
                ))
              )
            }
          </QueryState>
          {children}
        </View>
      )}
    </View>
  );
}
