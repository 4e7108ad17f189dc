import { msg, showDay, t } from '@dairy/domain';
import { entryRows } from './entries';
import { productAmount, type AreaRows, type AreaWrites } from './kinds';
import { STATUS_NAMES } from './sales';

export const disputeWrites = {
  disputeEntry: { title: msg('Entry sent to the owner') },
  disputeDelivery: { title: msg('Delivery sent to the owner') },
  ruleOnDispute: { title: msg('Dispute settled') },
} satisfies AreaWrites;

export const disputeRows: AreaRows = {
  disputes: {
    icon: 'scale-balance',
    facts({ entry, deletes, delivery, date }, names) {
      if (entry) return [...entryRows.collections!.facts(entry, names), deletes && t('Deleted')];
      const { saw, lines, outcome } = delivery!;
      return [
        saw?.customerId && names.get('customers', saw.customerId)?.name,
        showDay(date),
        (lines ?? saw?.lines)?.map((line) => productAmount(names, line)),
        t(STATUS_NAMES[outcome]),
      ];
    },
  },
};
