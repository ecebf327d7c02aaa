export const succulentFiles = [];
