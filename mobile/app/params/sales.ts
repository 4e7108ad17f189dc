import type { ApiRow, DayRange } from '@dairy/domain';
import type { StopOnRoute } from '@/src/hooks/useMarkStop';
import type { Fixing, FormTarget } from '@/src/hooks/useWriteForm';

export type SalesParams = {
  DashboardHome: undefined;
  Alerts: undefined;
  SalesHome: undefined;
  OrderForm: (FormTarget & { customerId?: string }) | undefined;
  /** `basis` is the order itself, where it is older than the cache. */
  OrderDetail: { orderId: string; basis?: ApiRow };
  SaleForm: FormTarget;
  CounterSale: Fixing | undefined;
  StandingOrders: Fixing | undefined;
  StockHome: { lowOnly?: boolean } | undefined;
  ProductDetail: { productId: string };
  ProductForm: (FormTarget & { name?: string }) | undefined;
  StockForm: (Fixing & { productId?: string }) | undefined;
  CustomerList: undefined;
  ImportCustomers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: (FormTarget & { name?: string }) | undefined;
  Deliveries: undefined;
  MyRoute: undefined;
  FailedStopForm: StopOnRoute;
  HandedOverForm: StopOnRoute;
  Dispatches: undefined;
  DispatchForm: FormTarget | undefined;
  Production: undefined;
  BatchForm: FormTarget | undefined;
  Finance: undefined;
  CustomerAccount: { customerId: string; range?: DayRange };
  CustomerStatements: undefined;
  /** The target is the customer. */
  PaymentForm: FormTarget;
  IncomeForm: FormTarget | undefined;
  Prices: undefined;
  PriceForm: (Fixing & { productId?: string; from?: string }) | undefined;
};
