import { OrderDetail } from './OrderDetail';
import { OrderForm } from './OrderForm';
import { SaleForm } from './SaleForm';
import { SalesHome } from './SalesHome';
import { StandingOrders } from './StandingOrders';

export const salesScreens = { OrderDetail, OrderForm, SaleForm, SalesHome, StandingOrders };
