export const createListIndexes = ``;
