import { CustomerAccount } from './CustomerAccount';
import { CustomerStatements } from './CustomerStatements';
import { Finance } from './Finance';
import { IncomeForm } from './IncomeForm';
import { PaymentForm } from './PaymentForm';

export const financeScreens = { CustomerAccount, CustomerStatements, Finance, IncomeForm, PaymentForm };
