import { BatchForm } from './BatchForm';
import { Production } from './Production';

export const productionScreens = { BatchForm, Production };
