import type { DayRange } from '@dairy/domain';
import type { Fixing } from '@/src/hooks/useWriteForm';

export type PayingParams = {
  PayDay: undefined;
  NextBill: { range?: DayRange } | undefined;
  ClosedBill: { billId: string };
  PayForm: undefined;
  FarmerAccount: { supplierId: string };
  ItemForm: (Fixing & { supplierId?: string; kind?: 'payment' }) | undefined;
  PerLitreForm: undefined;
  /** With null, the dairy's own account. */
  BankForm: { supplierId: string | null };
};
