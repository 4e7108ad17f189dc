import { z } from 'zod';
import { choiceField, decimalField, fieldError, idField, LIMITS, quantityField } from '../fields';
import { msg } from '../language/translate';
import type { Paise } from '../numbers';
import { productField } from './stock';

/** ₹10 crore. */
export const HIGHEST_SUM: Paise = 10_000_000_000;

export const moneyField = (label: string, min = 1): z.ZodType<Paise, string> =>
  decimalField(label, 2, min, HIGHEST_SUM);

export const customerField = idField(msg('Choose a customer.'));
export const driverField = idField(msg('Choose who delivers it.'));
export const paidByField = choiceField(msg('Payment'), ['cash', 'upi']);

export const lineInput = z.object({ productId: productField, qty: quantityField(msg('Quantity')) });
export const TOO_MANY_LINES = fieldError('An order can have at most {{most}} lines.', { most: LIMITS.orderLines });

export const MOST_ORDERS = 10_000;
export const TOO_MANY_ORDERS = fieldError('One step can take at most {{most}} orders.', { most: MOST_ORDERS });
