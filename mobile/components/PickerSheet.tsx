import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/tokens';
import { Blank } from './Blank';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowList } from './RowList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  title: string;
  detail?: string;
  /** Short text for the avatar, such as a supplier's number. It is searched too. */
  badge?: string | number;
}

export interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  /** Offered when nothing matches, with what was typed. */
  onAdd?: (query: string) => void;
  onClose: () => void;
}

function matching<Value>(options: readonly PickerOption<Value>[], query: string): PickerOption<Value>[] {
  const words = query.toLowerCase().split(/\s+/);
  const found = options.filter(({ badge = '', title, detail = '' }) => {
    const text = `${badge} ${title} ${detail}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  // Typing 1 means number 1, ahead of 10 and 21.
  return found.sort((a, b) => Number(String(b.badge) === query) - Number(String(a.badge) === query));
}

/** Open for as long as it is rendered. */
export function PickerSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onAdd,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const found = matching(options, query);

  function pick(option: PickerOption<Value>): void {
    onClose();
    onChange(option.value);
  }

  function add(): void {
    onClose();
    onAdd?.(query);
  }

  return (
    <Sheet open scroll={false} title={title} onClose={onClose}>
      <View style={{ paddingHorizontal: space.page, paddingBottom: space.xs }}>
        <SearchField value={typed} onChange={setTyped} onSubmit={() => found.length === 1 && pick(found[0]!)} />
      </View>
      <RowList
        data={found}
        keyOf={(option) => String(option.value)}
        renderRow={(option) => (
          <ListRow
            avatar={option.badge === undefined ? undefined : { text: option.badge }}
            title={option.title}
            detail={option.detail}
            trailing={option.value === value && <Icon name="check" />}
            chevron={false}
            onPress={() => pick(option)}
          />
        )}
        empty={
          <Blank
            icon="magnify"
            title={query ? 'Nothing matches' : 'Nothing to choose from yet'}
            message={query ? 'Check the spelling, or try fewer letters.' : undefined}
            action={onAdd && { label: query ? `Add “${query}”` : 'Add new', onPress: add }}
          />
        }
      />
    </Sheet>
  );
}
