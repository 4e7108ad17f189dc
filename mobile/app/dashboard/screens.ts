import { Alerts } from './Alerts';
import { DashboardHome } from './DashboardHome';

export const dashboardScreens = { Alerts, DashboardHome };
