export const createSyncTables = ``;
