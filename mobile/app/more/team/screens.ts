import { Invite } from './Invite';
import { Team } from './Team';

export const teamScreens = { Team, Invite };
