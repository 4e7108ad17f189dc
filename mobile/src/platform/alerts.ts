import { FIRST_DAY, LAST_DAY, showQuantity, t, type Product, type StockAlert } from '@dairy/domain';
import type { RecordSet } from '@/src/offline/store/recordSet';
import { askToNotify, mayNotify, showNotification } from './notifications';

/** How owners hear of low stock. No call fails: where the phone cannot notify, the alert is still in the list. */
export interface AlertChannel {
  isPermitted(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  notifyOwners(alert: StockAlert): Promise<void>;
  /** The alerts on this phone, latest first. */
  list(): StockAlert[];
}

export function alertWords(
  { onHand, threshold }: StockAlert,
  product: Product | undefined,
): { title: string; body: string } {
  return {
    title: product ? t('{{name}} is low', { name: product.name }) : t('A product is low'),
    body: t('Fell to {{quantity}}. Low at {{threshold}}.', {
      quantity: showQuantity(onHand, product?.unit),
      threshold: showQuantity(threshold, product?.unit),
    }),
  };
}

/** The channel with no push vendor: each owner's phone notifies itself of the alerts in its own records. */
export function localAlertChannel(records: () => RecordSet): AlertChannel {
  const isPermitted = (): Promise<boolean> => mayNotify().catch(() => false);
  return {
    isPermitted,
    requestPermission: () => askToNotify().catch(() => false),
    async notifyOwners(alert) {
      const { title, body } = alertWords(alert, records().get('products', alert.productId));
      if (await isPermitted()) await showNotification(alert.id, title, body).catch(() => undefined);
    },
    list: () => [...records().between('alerts', { from: FIRST_DAY, to: LAST_DAY })].sort((a, b) => b.at - a.at),
  };
}
