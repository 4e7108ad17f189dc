import { CustomerDetail } from './CustomerDetail';
import { CustomerForm } from './CustomerForm';
import { CustomerList } from './CustomerList';

export const customerScreens = { CustomerDetail, CustomerForm, CustomerList };
