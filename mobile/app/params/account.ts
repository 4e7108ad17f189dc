export type AccountParams = {
  SignUp: undefined;
  ResetPassword: undefined;
  JoinBusiness: undefined;
  ServerAddress: undefined;
  MoreHome: undefined;
  Team: undefined;
  Invite: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Sync: undefined;
  LeftBehind: undefined;
};
