export const vegetableFiles = [];
