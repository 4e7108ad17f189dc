import { PriceForm } from './PriceForm';
import { Prices } from './Prices';

export const priceScreens = { PriceForm, Prices };
