import { t, UNIT_NAMES, type TypedLine } from '@dairy/domain';
import type { ReactNode } from 'react';
import { space } from '@/constants/tokens';
import { useRowsById } from '@/src/hooks/useRecords';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { Notice } from './Notice';
import { ProductField } from './ProductField';
import { TextField } from './TextField';

interface LinesFieldProps {
  /** The form's name for the lines, with which their errors' paths begin. */
  name: string;
  value: TypedLine[];
  onChange: (lines: TypedLine[]) => void;
  errors: Record<string, string>;
  /** Drawn under a line whose product is chosen. */
  under?: (line: TypedLine, index: number) => ReactNode;
}

export const BLANK_LINE: TypedLine = { productId: '', qty: '' };

/** The products and quantities of an order or a standing order. */
export function LinesField({ name, value: lines, onChange, errors, under }: LinesFieldProps): ReactNode {
  const products = useRowsById('products');
  return (
    <Column gap={space.sm}>
      {lines.map((line, index) => {
        const change = (changes: Partial<TypedLine>): void =>
          onChange(lines.map((each) => (each === line ? { ...line, ...changes } : each)));
        const errorOf = (field: string): string | undefined => errors[`${name}.${index}.${field}`];
        const unit = products.get(line.productId)?.unit;
        return (
          <Column key={index} gap={space.xs}>
            <Inline gap={0} style={{ alignItems: 'flex-start' }}>
              <Column grow>
                <ProductField
                  onSaleOnly
                  hideLabel
                  label={t('Product {{line}}', { line: index + 1 })}
                  value={line.productId}
                  onChange={(productId) => change({ productId })}
                  error={errorOf('productId') ?? errorOf('priceId')}
                />
              </Column>
              <Column style={{ width: 96, marginLeft: space.sm }}>
                <TextField
                  hideLabel
                  kind="decimal"
                  label={t('Quantity {{line}}', { line: index + 1 })}
                  placeholder={unit ? t(UNIT_NAMES[unit]) : t('Qty')}
                  value={line.qty}
                  onChange={(qty) => change({ qty })}
                  error={errorOf('qty')}
                />
              </Column>
              <IconButton
                icon="close"
                label={t('Remove line {{line}}', { line: index + 1 })}
                onPress={() => onChange(lines.filter((each) => each !== line))}
              />
            </Inline>
            {!!line.productId && under?.(line, index)}
          </Column>
        );
      })}
      <Notice danger text={errors[name]} />
      <Button
        variant="outline"
        icon="plus"
        label={t('Add a line')}
        onPress={() => onChange([...lines, { ...BLANK_LINE }])}
      />
    </Column>
  );
}
