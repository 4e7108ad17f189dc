import { Deliveries } from './Deliveries';
import { FailedStopForm } from './FailedStopForm';
import { MyRoute } from './MyRoute';

export const deliveryScreens = { Deliveries, FailedStopForm, MyRoute };
