export const createMonitoringTables = ``;
