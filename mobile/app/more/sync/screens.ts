import { Disputes } from './Disputes';
import { LeftBehind } from './LeftBehind';
import { Restore } from './Restore';
import { Sync } from './Sync';

export const syncScreens = { Sync, LeftBehind, Disputes, Restore };
