export const herbFiles = [];
