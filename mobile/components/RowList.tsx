import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, type ReactElement, type ReactNode } from 'react';
import { space } from '@/constants/tokens';
import { Column } from './Layout';
import { ListEndRoom } from './Page';
import { useRefreshControl } from './useRefreshControl';
import { WhileInSight } from './WhileInSight';

interface RowListProps<Item> {
  data: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item, index: number) => ReactElement | null;
  /** Tells headings from rows, so that each is recycled as its own kind. */
  typeOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => unknown;
  testID?: string;
}

/** A virtual list, for a Page or Sheet with `scroll={false}`. */
export function RowList<Item>({
  data,
  keyOf,
  renderRow,
  typeOf,
  header,
  footer,
  empty,
  onRefresh,
  testID,
}: RowListProps<Item>): ReactNode {
  const endRoom = useContext(ListEndRoom);
  const refreshControl = useRefreshControl(onRefresh);
  // A new function would draw every row again.
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderRow(item, index),
    [renderRow],
  );
  return (
    <WhileInSight>
      <FlashList
        testID={testID}
        data={data}
        keyExtractor={keyOf}
        renderItem={renderItem}
        getItemType={typeOf}
        ListHeaderComponent={
          header ? <Column style={{ paddingTop: space.page, paddingBottom: space.xs }}>{header}</Column> : null
        }
        ListFooterComponent={footer ? <Column style={{ paddingTop: space.md }}>{footer}</Column> : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        // As on phones. The web's default draws twice as many rows out of sight.
        drawDistance={250}
        keyboardShouldPersistTaps="handled"
        // Left on, a row added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.page, paddingBottom: endRoom }}
      />
    </WhileInSight>
  );
}
