export const fruitFiles = [];
