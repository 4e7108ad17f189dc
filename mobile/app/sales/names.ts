import { msg } from '@dairy/domain';

export const PAID_BY_NAMES = { cash: msg('Cash'), upi: msg('UPI') };
export const PAY_METHOD_NAMES = { ...PAID_BY_NAMES, credit: msg('Credit') };
export const ORDER_STATUS_NAMES = {
  open: msg('Open'),
  assigned: msg('Assigned'),
  delivered: msg('Delivered'),
  failed: msg('Failed'),
  cancelled: msg('Cancelled'),
};
