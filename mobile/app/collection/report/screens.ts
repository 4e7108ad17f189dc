import { Statement } from './Statement';

export const reportScreens = { Statement };
