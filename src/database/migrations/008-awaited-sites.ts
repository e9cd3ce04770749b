/** Marks a registration whose site can be chosen only after the account's projects download. */
export const addAwaitedSites = `
ALTER TABLE registrations ADD COLUMN awaits_site INTEGER NOT NULL DEFAULT 0;
CREATE INDEX registrations_awaiting_site ON registrations (awaits_site) WHERE awaits_site = 1;
`;
