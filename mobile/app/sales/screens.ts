import { CounterSale } from './CounterSale';
import { OrderDetail } from './OrderDetail';
import { OrderForm } from './OrderForm';
import { SaleForm } from './SaleForm';
import { SalesHome } from './SalesHome';
import { StandingOrders } from './StandingOrders';

export const salesScreens = { CounterSale, OrderDetail, OrderForm, SaleForm, SalesHome, StandingOrders };
