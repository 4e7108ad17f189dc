import { Deliveries } from './Deliveries';
import { FailedStopForm } from './FailedStopForm';
import { HandedOverForm } from './HandedOverForm';
import { MyRoute } from './MyRoute';

export const deliveryScreens = { Deliveries, FailedStopForm, HandedOverForm, MyRoute };
