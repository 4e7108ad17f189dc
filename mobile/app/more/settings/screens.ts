import { ServerAddress } from '../../auth/ServerAddress';
import { ChangePassword } from './ChangePassword';
import { EditBusiness, EditMyName } from './EditNames';
import { Settings } from './Settings';

export const settingsScreens = { Settings, ChangePassword, EditMyName, EditBusiness, ServerAddress };
