import { byPrecedence, inEffect, showMoney, UNIT_NAMES, t } from '@dairy/domain';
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
      title={t('Prices')}
      items={products}
      add={
        products.length > 0 ? { label: t('Set a price'), onPress: () => navigation.navigate('PriceForm') } : undefined
      }
      header={
        <>
          <MenuGroup
            items={[
              {
                title: t('Milk rates'),
                detail: t('What you pay suppliers'),
                icon: 'cow',
                onPress: () => navigation.navigate('MilkRates'),
              },
            ]}
          />
          <Heading title={t('Product prices')} />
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
            value={current ? showMoney(current.price) : t('No price')}
            subValue={current && `/ ${t(UNIT_NAMES[unit])}`}
            detail={
              next
                ? t('{{price}} from {{date, day}}', { price: showMoney(next.price), date: next.effectiveFrom })
                : current
                  ? t('Since {{date, day}}', { date: current.effectiveFrom })
                  : t('Tap to set one')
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
          title={t('No products yet')}
          message={t('Add what you sell, then set its price.')}
          action={{ label: t('Add a product'), onPress: () => navigation.navigate('ProductForm') }}
        />
      }
    />
  );
}
