import type { ApiRow, DayRange, MilkType, Shift, Supplier } from '@dairy/domain';
import type { RouteProp } from '@react-navigation/native';
import type { FormTarget } from '@/src/hooks/useWriteForm';

/** A form opened from "Needs attention" starts from that refused write, and replaces it when saved. */
interface Fixing {
  fixId?: string;
}

/** Every screen, with what it takes. */
export type ScreenParams = {
  // Signing in
  SignUp: undefined;
  ResetPassword: undefined;
  JoinBusiness: undefined;
  ServerAddress: undefined;

  // Collection
  CollectionHome: undefined;
  /** `basis` is the entry itself, where it is older than the cache. */
  EntryForm: (Fixing & { entryId?: string; basis?: ApiRow; supplierId?: string; shift?: Shift }) | undefined;
  EntryDetail: { entryId: string; basis?: ApiRow };
  DeletedEntries: undefined;

  // Suppliers
  SupplierList: undefined;
  /** `start` is what a new supplier begins with. By its id the caller knows the supplier afterwards. */
  SupplierForm: (Fixing & { supplierId?: string; start?: Partial<Supplier> }) | undefined;

  // Rates and reports
  MilkRates: undefined;
  RateCardForm: (Fixing & { milkType?: MilkType }) | undefined;
  RateCardDetail: { cardId: string };
  Reprice: (Fixing & { range?: DayRange }) | undefined;
  Statement: { supplierId: string; range: DayRange };

  // Dashboard, sales, stock and deliveries
  DashboardHome: undefined;
  Alerts: undefined;
  SalesHome: undefined;
  OrderForm: (FormTarget & { customerId?: string }) | undefined;
  /** `basis` is the order itself, where it is older than the cache. */
  OrderDetail: { orderId: string; basis?: ApiRow };
  SaleForm: FormTarget;
  StandingOrders: Fixing | undefined;
  StockHome: { lowOnly?: boolean } | undefined;
  ProductDetail: { productId: string };
  ProductForm: (FormTarget & { name?: string }) | undefined;
  StockForm: (Fixing & { productId?: string }) | undefined;
  CustomerList: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: (FormTarget & { name?: string }) | undefined;
  Deliveries: undefined;
  MyRoute: undefined;
  FailedStopForm: FormTarget;
  Production: undefined;
  BatchForm: FormTarget | undefined;
  Finance: undefined;
  Owed: { customerId: string };
  IncomeForm: FormTarget | undefined;
  Prices: undefined;
  PriceForm: (Fixing & { productId?: string; from?: string }) | undefined;

  // Team, settings and sync
  MoreHome: undefined;
  Team: undefined;
  Invite: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Sync: undefined;
  LeftBehind: undefined;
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
