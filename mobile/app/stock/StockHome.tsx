import { isLowOnStock, showQuantity, t, type Product } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Blank, ListRow, NamedList, NoneYet, SyncBadge, Tag } from '@/components';
import { useRows } from '@/src/hooks/useRecords';

export function ProductTags({ product }: { product: Product }): ReactNode {
  return (
    <>
      {isLowOnStock(product) && <Tag danger label={t('Low stock')} />}
      {product.archived ? <Tag label={t('Archived')} /> : !product.active && <Tag label={t('Inactive')} />}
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
      title={lowOnly ? t('Low stock') : t('Stock')}
      items={items}
      add={{ label: t('Add a product'), onPress: () => navigation.navigate('ProductForm') }}
      renderRow={(product) => (
        <ListRow
          testID="product"
          avatar={{ name: product.name }}
          title={product.name}
          detail={t('Low at {{quantity}}', { quantity: showQuantity(product.lowStockThreshold, product.unit) })}
          value={showQuantity(product.onHand, product.unit)}
          danger={isLowOnStock(product)}
          tags={<ProductTags product={product} />}
          onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        />
      )}
      empty={
        lowOnly ? (
          <Blank icon="check" title={t('Nothing is running low')} />
        ) : (
          <NoneYet
            icon="package-variant"
            title={t('No products yet')}
            message={t('Tap + to add what you sell, such as milk, curd or ghee.')}
          />
        )
      }
    />
  );
}
