import { byPrecedence, inEffect, showDay, showMoney } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { useMemo, type ReactNode } from 'react';
import { Heading, ListRow, MenuGroup, NamedList, NoneYet, SyncBadge } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';

export function Prices(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const products = useRows('products');
  const prices = useRows('prices');
  const byProduct = useMemo(() => groupBy([...prices].sort(byPrecedence), 'productId'), [prices]);
  return (
    <NamedList
      title="Prices"
      items={products}
      fab={products.length > 0 ? { label: 'Set a price', onPress: () => navigation.navigate('PriceForm') } : undefined}
      header={
        <>
          <MenuGroup
            items={[
              {
                title: 'Milk rates',
                detail: 'What you pay suppliers',
                icon: 'cow',
                onPress: () => navigation.navigate('MilkRates'),
              },
            ]}
          />
          <Heading title="Product prices" />
        </>
      }
      renderRow={({ id, name, unit }) => {
        const own = byProduct[id] ?? [];
        const current = inEffect(own, today);
        const nextDay = own.filter(({ effectiveFrom }) => effectiveFrom > today).at(-1)?.effectiveFrom;
        const next = nextDay && inEffect(own, nextDay);
        return (
          <ListRow
            title={name}
            value={current ? showMoney(current.price) : 'No price'}
            subValue={current && `per ${unit}`}
            detail={
              next
                ? `${showMoney(next.price)} from ${showDay(next.effectiveFrom)}`
                : current
                  ? `Since ${showDay(current.effectiveFrom)}`
                  : 'Tap to set one'
            }
            tags={<SyncBadge id={own.map((price) => price.id)} />}
            chevron
            onPress={() => navigation.navigate('PriceForm', { productId: id })}
          />
        );
      }}
      empty={
        <NoneYet
          icon="tag-outline"
          title="No products yet"
          message="Add what you sell, then set its price."
          action={{ label: 'Add a product', onPress: () => navigation.navigate('ProductForm') }}
        />
      }
    />
  );
}
