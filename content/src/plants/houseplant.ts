export const houseplantFiles = [];
