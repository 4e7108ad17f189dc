import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { space } from '@/constants/tokens';
import { Column } from './Layout';
import { ListEndRoom } from './Page';
import { usePullToRefresh } from './usePullToRefresh';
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
  onEndReached?: () => void;
  testID?: string;
}

/** A virtual list, for a Page or Sheet with `scroll={false}`. */
export function RowList<Item>({
  keyOf,
  renderRow,
  typeOf,
  header,
  footer,
  empty,
  onRefresh,
  ...list
}: RowListProps<Item>): ReactNode {
  const endRoom = useContext(ListEndRoom);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <WhileInSight>
      <FlashList
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index)}
        getItemType={typeOf}
        ListHeaderComponent={
          header ? <Column style={{ paddingTop: space.page, paddingBottom: space.xs }}>{header}</Column> : null
        }
        ListFooterComponent={footer ? <Column style={{ paddingTop: space.md }}>{footer}</Column> : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        // As on phones. The web's default draws twice as many rows out of sight before the first paint.
        drawDistance={250}
        keyboardShouldPersistTaps="handled"
        // Left on, a row added at the top would arrive out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.page, paddingBottom: endRoom }}
        {...list}
      />
    </WhileInSight>
  );
}
