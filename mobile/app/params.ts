import type { ApiRow, DayRange, MilkType } from '@dairy/domain';
import type { RouteProp } from '@react-navigation/native';

/** A form opened from "Needs attention" starts from that refused write, and replaces it when saved. */
interface Fixing {
  fixId?: string;
}

/** Every screen, with what it takes. */
export type ScreenParams = {
  // Signing in
  SignUp: undefined;

  // Collection
  CollectionHome: undefined;
  /** `basis` is the entry itself, where it is older than the cache. */
  EntryForm: (Fixing & { entryId?: string; basis?: ApiRow }) | undefined;

  // Suppliers
  SupplierList: undefined;
  SupplierForm: (Fixing & { supplierId?: string }) | undefined;

  // Rates and reports
  MilkRates: undefined;
  RateCardForm: (Fixing & { milkType?: MilkType }) | undefined;
  Statement: { supplierId: string; range: DayRange };

  // Dashboard, sales, stock and deliveries
  DashboardHome: undefined;
  SalesHome: undefined;
  StockHome: undefined;
  CustomerList: undefined;
  Deliveries: undefined;
  MyRoute: undefined;
  Production: undefined;
  Finance: undefined;
  Prices: undefined;

  // Team, settings and sync
  MoreHome: undefined;
  Team: undefined;
  Settings: undefined;
  Sync: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  // React Navigation types `useNavigation` by this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
