import { inEffect, isLowOnStock, showMoney, showQuantity } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { ArchiveButton, Button, Figure, Gone, IconButton, Inline, Page, Tiles, Toggle } from '@/components';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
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
  if (!product) return <Gone title="Product" />;
  const { unit } = product;
  return (
    <Page
      title={product.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit product"
          onPress={() => navigation.navigate('ProductForm', { targetId: productId })}
        />
      }
      footer={<Button label="Adjust stock" onPress={() => navigation.navigate('StockForm', { productId })} />}
    >
      <Tiles
        items={[
          {
            label: 'In stock',
            value: showQuantity(product.onHand, unit),
            danger: isLowOnStock(product),
            testID: 'on-hand',
          },
          { label: 'Low at', value: showQuantity(product.lowStockThreshold, unit) },
        ]}
      />
      <Inline wrap>
        <ProductTags product={product} />
      </Inline>
      <Figure
        label={`Price per ${unit}`}
        value={price ? showMoney(price.price) : 'Set a price'}
        onPress={() => navigation.navigate('PriceForm', { productId })}
      />
      <Toggle
        label="Active"
        help="Inactive products are hidden from new orders."
        value={product.active}
        onChange={(active) => void write('editProduct', { active, ifRev: product.rev }, { targetId: productId })}
      />
      <ArchiveButton kind="Product" record={product} />
    </Page>
  );
}
