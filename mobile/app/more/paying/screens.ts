import { BankForm } from './BankForm';
import { ClosedBill } from './ClosedBill';
import { FarmerAccount } from './FarmerAccount';
import { ItemForm } from './ItemForm';
import { NextBill } from './NextBill';
import { PayDay } from './PayDay';
import { PayForm } from './PayForm';
import { PerLitreForm } from './PerLitreForm';

export const payingScreens = { PayDay, NextBill, ClosedBill, PayForm, FarmerAccount, ItemForm, PerLitreForm, BankForm };
