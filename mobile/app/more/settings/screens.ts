import { ServerAddress } from '../../auth/ServerAddress';
import { ChangePassword } from './ChangePassword';
import { Settings } from './Settings';

export const settingsScreens = { Settings, ChangePassword, ServerAddress };
