import type { RouteProp } from '@react-navigation/native';
import type { AccountParams } from './account';
import type { CollectionParams } from './collection';
import type { PayingParams } from './paying';
import type { SalesParams } from './sales';
import type { SupplierParams } from './supplier';

/** Every screen, with what it takes. */
export type ScreenParams = AccountParams & CollectionParams & PayingParams & SalesParams & SupplierParams;

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  // React Navigation types `useNavigation` by this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
