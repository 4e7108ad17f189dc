import { isLowOnStock, showQuantity, type Product } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Blank, ListRow, NamedList, NoneYet, SyncBadge, Tag } from '@/components';
import { useRows } from '@/src/hooks/useRecords';

export function ProductTags({ product }: { product: Product }): ReactNode {
  return (
    <>
      {isLowOnStock(product) && <Tag danger label="Low stock" />}
      {product.archived ? <Tag label="Archived" /> : !product.active && <Tag label="Inactive" />}
      <SyncBadge id={product.id} />
    </>
  );
}

export function StockHome({ route: { params: { lowOnly } = {} } }: ScreenProps<'StockHome'>): ReactNode {
  const navigation = useNavigation();
  const products = useRows('products');
  const items = useMemo(() => (lowOnly ? products.filter(isLowOnStock) : products), [products, lowOnly]);
  return (
    <NamedList
      title={lowOnly ? 'Low stock' : 'Stock'}
      items={items}
      fab={{ label: 'Add a product', onPress: () => navigation.navigate('ProductForm') }}
      renderRow={(product) => (
        <ListRow
          testID="product"
          avatar={{ name: product.name }}
          title={product.name}
          detail={`Low at ${showQuantity(product.lowStockThreshold, product.unit)}`}
          value={showQuantity(product.onHand, product.unit)}
          danger={isLowOnStock(product)}
          tags={<ProductTags product={product} />}
          onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        />
      )}
      empty={
        lowOnly ? (
          <Blank icon="check" title="Nothing is running low" />
        ) : (
          <NoneYet
            icon="package-variant"
            title="No products yet"
            message="Tap + to add what you sell, such as milk, curd or ghee."
          />
        )
      }
    />
  );
}
