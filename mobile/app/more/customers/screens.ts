import { CustomerDetail } from './CustomerDetail';
import { CustomerForm } from './CustomerForm';
import { CustomerList } from './CustomerList';
import { ImportCustomers } from './ImportCustomers';

export const customerScreens = { CustomerDetail, CustomerForm, CustomerList, ImportCustomers };
