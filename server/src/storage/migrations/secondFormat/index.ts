import { accounts } from './accounts';
import { disputes } from './disputes';
import { entries } from './entries';
import { paying } from './paying';
import { sales } from './sales';
import { server } from './server';
import { suppliers } from './suppliers';
import { sync } from './sync';

export const secondFormat = [server, accounts, sync, suppliers, entries, disputes, sales, paying].flat();
