export const createMapIndexes = ``;
