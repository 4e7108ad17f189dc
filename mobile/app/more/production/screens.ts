import { BatchForm } from './BatchForm';
import { Dispatches } from './Dispatches';
import { DispatchForm } from './DispatchForm';
import { Production } from './Production';

export const productionScreens = { BatchForm, Dispatches, DispatchForm, Production };
