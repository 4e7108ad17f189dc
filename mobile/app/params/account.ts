import type { OpenInvite } from '@dairy/domain';

export type AccountParams = {
  SignUp: undefined;
  ResetPassword: undefined;
  JoinBusiness: undefined;
  ServerAddress: undefined;
  MoreHome: undefined;
  Team: undefined;
  Invite: Omit<OpenInvite, 'expiresAt'> | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  EditMyName: undefined;
  EditBusiness: undefined;
  Sync: undefined;
  LeftBehind: undefined;
  Disputes: undefined;
  Restore: undefined;
};
