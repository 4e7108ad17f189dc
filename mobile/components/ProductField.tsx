import { isOnSale, showQuantity } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useRows } from '@/src/hooks/useRecords';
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
export function ProductField({ label = 'Product', onSaleOnly, ...field }: ProductFieldProps): ReactNode {
  const navigation = useNavigation();
  const products = useRows('products');
  const options = useMemo(
    () =>
      inNameOrder(products)
        .filter((product) => product.id === field.value || (onSaleOnly ? isOnSale(product) : !product.archived))
        .map(({ id, name, onHand, unit }) => ({
          value: id,
          title: name,
          detail: `${showQuantity(onHand, unit)} in stock`,
        })),
    [products, onSaleOnly, field.value],
  );
  return (
    <PickerField
      label={label}
      placeholder={field.hideLabel ? 'Product' : undefined}
      options={options}
      onAdd={(name) => navigation.navigate('ProductForm', { name })}
      {...field}
    />
  );
}
