import { search, t } from '@dairy/domain';
import partition from 'lodash/partition';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useHasSynced } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { Blank } from './Blank';
import { Choice } from './Choice';
import { Heading } from './Heading';
import type { NextStep } from './Notice';
import { Page } from './Page';
import { RowList } from './RowList';
import { SearchField } from './SearchField';

export interface Named {
  id: string;
  name: string;
  archived: boolean;
}

export function inNameOrder<Item extends { name: string }>(items: readonly Item[]): Item[] {
  const { compare } = new Intl.Collator('en-IN', { numeric: true });
  return [...items].sort((a, b) => compare(a.name, b.name));
}

/** For a list with no rows. Before a new phone's first sync, or with days missing, the business may still have some. */
export function NoneYet({ unless, ...blank }: Parameters<typeof Blank>[0] & { unless?: string | null }): ReactNode {
  return useHasSynced() ? !unless && <Blank {...blank} /> : <Blank loading title={t('Fetching your records…')} />;
}

interface NamedListProps<Item> {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  /** Searched along with the name. */
  moreWords?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  add?: NextStep;
}

/** A page of records by name, with search. Archived ones are kept apart. */
export function NamedList<Item extends Named>({
  items,
  moreWords,
  renderRow,
  header,
  empty,
  ...page
}: NamedListProps<Item>): ReactNode {
  const { syncNow } = useWork();
  const [typed, setTyped] = useState('');
  const [shelf, setShelf] = useState('current');
  const sorted = useMemo(() => inNameOrder(items), [items]);
  const hasArchive = items.some(({ archived }) => archived);
  const matches = search(sorted, typed, (item) => ({ name: item.name, more: moreWords?.(item) }));
  const [archived, current] = partition(matches, 'archived');
  // A search looks on both shelves, so that an archived record is restored and not added again.
  const found = hasArchive && shelf === 'archived' ? archived : typed.trim() ? [...current, ...archived] : current;
  const shelves = [
    { value: 'current', label: t('Current') },
    { value: 'archived', label: t('Archived') },
  ];
  return (
    <Page
      {...page}
      scroll={false}
      above={
        items.length > 0 && (
          <>
            <SearchField value={typed} onChange={setTyped} />
            {hasArchive && (
              <Choice variant="chips" label={t('Show')} options={shelves} value={shelf} onChange={setShelf} />
            )}
          </>
        )
      }
    >
      <RowList
        data={found}
        keyOf={({ id }) => id}
        renderRow={(item) => (
          <>
            {shelf === 'current' && item === archived[0] && <Heading title={t('Archived')} />}
            {renderRow(item)}
          </>
        )}
        header={header}
        onRefresh={syncNow}
        empty={
          typed.trim() ? (
            <Blank
              icon="magnify"
              title={t('Nothing matches')}
              message={t('Check the spelling, or try fewer letters.')}
            />
          ) : (
            empty
          )
        }
      />
    </Page>
  );
}
