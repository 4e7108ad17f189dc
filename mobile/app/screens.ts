import { reportScreens } from './collection/report/screens';
import { collectionScreens } from './collection/screens';
import { dashboardScreens } from './dashboard/screens';
import { customerScreens } from './more/customers/screens';
import { deliveryScreens } from './more/deliveries/screens';
import { financeScreens } from './more/finance/screens';
import { MoreHome } from './more/MoreHome';
import { payingScreens } from './more/paying/screens';
import { priceScreens } from './more/prices/screens';
import { productionScreens } from './more/production/screens';
import { rateScreens } from './more/rates/screens';
import { settingsScreens } from './more/settings/screens';
import { supplierScreens } from './more/suppliers/screens';
import { syncScreens } from './more/sync/screens';
import { teamScreens } from './more/team/screens';
import { salesScreens } from './sales/screens';
import { stockScreens } from './stock/screens';

export const screens = {
  ...dashboardScreens,
  ...collectionScreens,
  ...reportScreens,
  ...salesScreens,
  ...stockScreens,
  MoreHome,
  ...customerScreens,
  ...supplierScreens,
  ...deliveryScreens,
  ...productionScreens,
  ...financeScreens,
  ...payingScreens,
  ...priceScreens,
  ...rateScreens,
  ...teamScreens,
  ...settingsScreens,
  ...syncScreens,
};
