export type SyncRoutes = {
  AuditLog: undefined;
  RejectedChanges: undefined;
  Backup: undefined;
};
