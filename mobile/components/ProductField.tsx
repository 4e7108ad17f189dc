import { isOnSale, showQuantity, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useRows } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { inNameOrder } from './NamedList';
import { PickerField } from './PickerField';

interface ProductFieldProps {
  label?: string;
  hideLabel?: boolean;
  value: string;
  onChange: (productId: string) => void;
  error?: string;
  disabled?: boolean;
  /** Leaves out inactive products, as an order must. */
  onSaleOnly?: boolean;
}

/** The product already chosen is always offered, so that an old record still shows its name. */
export function ProductField({ label = t('Product'), onSaleOnly, ...field }: ProductFieldProps): ReactNode {
  const navigation = useNavigation();
  const write = useWrite();
  const products = useRows('products');
  const options = useMemo(
    () =>
      inNameOrder(products)
        .filter((product) => product.id === field.value || product.archived || !onSaleOnly || isOnSale(product))
        .map(({ id, name, onHand, unit, archived, rev }) => ({
          value: id,
          title: name,
          detail: t('{{quantity}} in stock', { quantity: showQuantity(onHand, unit) }),
          restore:
            archived && id !== field.value
              ? () => write('editProduct', { archived: false, ifRev: rev }, { targetId: id })
              : undefined,
        })),
    [products, onSaleOnly, field.value, write],
  );
  return (
    <PickerField
      label={label}
      placeholder={field.hideLabel ? t('Product') : undefined}
      options={options}
      onAdd={(name) => navigation.navigate('ProductForm', { name })}
      {...field}
    />
  );
}
