import aloeVera from "../../plants/succulent/aloe-vera.json";

export const succulentFiles = [aloeVera];
