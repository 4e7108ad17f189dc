import type { DayRange, MilkType, Supplier } from '@dairy/domain';
import type { Fixing } from '@/src/hooks/useWriteForm';

export type SupplierParams = {
  SupplierList: undefined;
  /** `start` is what a new supplier begins with. By its id the caller knows the supplier afterwards. */
  SupplierForm: (Fixing & { supplierId?: string; start?: Partial<Supplier> }) | undefined;
  ImportSuppliers: undefined;
  MilkRates: undefined;
  RateCardForm: (Fixing & { milkType?: MilkType }) | undefined;
  RateCardDetail: { cardId: string };
  Reprice: (Fixing & { range?: DayRange }) | undefined;
};
