import { inEffect, isLowOnStock, showPrice, showQuantity, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { ArchiveButton, Button, Figure, Gone, IconButton, Inline, Page, Tiles, Toggle } from '@/components';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { Movements } from './Movements';
import { ProductTags } from './StockHome';

export function ProductDetail({
  route: {
    params: { productId },
  },
}: ScreenProps<'ProductDetail'>): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const product = useRow('products', productId);
  const price = inEffect(
    useRows('prices').filter((each) => each.productId === productId),
    useToday(),
  );
  if (!product) return <Gone title={t('Product')} />;
  const { unit } = product;
  return (
    <Page
      title={product.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('Edit product')}
          onPress={() => navigation.navigate('ProductForm', { targetId: productId })}
        />
      }
      footer={<Button label={t('Adjust stock')} onPress={() => navigation.navigate('StockForm', { productId })} />}
    >
      <Tiles
        items={[
          {
            label: t('In stock'),
            value: showQuantity(product.onHand, unit),
            danger: isLowOnStock(product),
            testID: 'on-hand',
          },
          { label: t('Low at'), value: showQuantity(product.lowStockThreshold, unit) },
        ]}
      />
      <Inline wrap>
        <ProductTags product={product} />
      </Inline>
      <Figure
        label={t('Price')}
        value={price ? showPrice(price.price, unit) : t('Set a price')}
        onPress={() => navigation.navigate('PriceForm', { productId })}
      />
      <Toggle
        label={t('Active')}
        help={t('Inactive products are hidden from new orders.')}
        value={product.active}
        onChange={(active) => void write('editProduct', { active, ifRev: product.rev }, { targetId: productId })}
      />
      <Movements product={product} />
      <ArchiveButton record={product} />
    </Page>
  );
}
