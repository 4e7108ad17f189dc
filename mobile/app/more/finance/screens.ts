import { Finance } from './Finance';
import { IncomeForm } from './IncomeForm';
import { Owed } from './Owed';

export const financeScreens = { Finance, IncomeForm, Owed };
