import { Disputes } from './Disputes';
import { LeftBehind } from './LeftBehind';
import { Sync } from './Sync';

export const syncScreens = { Sync, LeftBehind, Disputes };
