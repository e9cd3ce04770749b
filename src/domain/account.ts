export interface Account {
  userId: string;
  email: string;
  organizationId: string;
  organizationName: string;
  sessionId: string;
  /** False after a 401: the account still owns new records, but must sign in again to upload. */
  hasToken: boolean;
}
