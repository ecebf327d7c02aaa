export const flowerFiles = [];
