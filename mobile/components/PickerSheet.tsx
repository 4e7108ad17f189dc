import { search, t } from '@dairy/domain';
import partition from 'lodash/partition';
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
  /** For an archived record, which only a search shows. Picking it restores it first; a failure gives undefined. */
  restore?: () => Promise<unknown>;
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
  const found = search(options, query, ({ badge, title, detail }) => ({ number: badge, name: title, more: detail }));
  const [archived, current] = partition(found, 'restore');
  return query ? [...current, ...archived] : current;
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

  async function pick(option: PickerOption<Value>): Promise<void> {
    onClose();
    if (!option.restore || (await option.restore())) onChange(option.value);
  }

  function add(): void {
    onClose();
    onAdd?.(query);
  }

  return (
    <Sheet open scroll={false} title={title} onClose={onClose}>
      <View style={{ paddingHorizontal: space.page, paddingBottom: space.xs }}>
        <SearchField
          value={typed}
          onChange={setTyped}
          onSubmit={() => found.length === 1 && !found[0]!.restore && pick(found[0]!)}
        />
      </View>
      <RowList
        data={found}
        keyOf={(option) => String(option.value)}
        renderRow={(option) => (
          <ListRow
            avatar={option.badge === undefined ? undefined : { text: option.badge }}
            title={option.title}
            detail={option.detail}
            note={option.restore && t('Archived. Press to restore.')}
            trailing={option.value === value && <Icon name="check" />}
            chevron={false}
            onPress={() => pick(option)}
          />
        )}
        empty={
          <Blank
            icon="magnify"
            title={query ? t('Nothing matches') : t('Nothing to choose from yet')}
            message={query ? t('Check the spelling, or try fewer letters.') : undefined}
            action={onAdd && { label: query ? t('Add “{{query}}”', { query }) : t('Add new'), onPress: add }}
          />
        }
      />
    </Sheet>
  );
}
