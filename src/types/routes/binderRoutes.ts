export type BinderRouteParams = {
  Binder: undefined;
  JurySet: undefined;
  Backup: undefined;
};
