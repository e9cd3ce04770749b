export interface Account {
  userId: string;
  email: string;
  organizationId: string;
  organizationName: string;
  sessionId: string;
  /** False after a 401: the account still owns new records, but must sign in again to upload. */
  hasToken: boolean;
}

/** What the account has only on this phone. */
export interface UnsentCounts {
  registrationCount: number;
  draftCount: number;
  remeasurementCount: number;
  remeasurementDraftCount: number;
}
