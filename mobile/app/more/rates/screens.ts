import { MilkRates } from './MilkRates';
import { RateCardDetail } from './RateCardDetail';
import { RateCardForm } from './RateCardForm';
import { Reprice } from './Reprice';

export const rateScreens = { MilkRates, RateCardDetail, RateCardForm, Reprice };
