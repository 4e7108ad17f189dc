// Counts in words, for those that several screens show.
import { t } from './language/translate';

export function showEntries(count: number): string {
  return t('{{count}} entries', { count, one: '{{count}} entry' });
}

export function showSuppliers(count: number): string {
  return t('{{count}} suppliers', { count, one: '{{count}} supplier' });
}

export function showFarmers(count: number): string {
  return t('{{count}} farmers', { count, one: '{{count}} farmer' });
}

export function showOrders(count: number): string {
  return t('{{count}} orders', { count, one: '{{count}} order' });
}
