export const createIntegrityTables = ``;
