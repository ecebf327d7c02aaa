import lemon from "../../plants/fruit/lemon.json";

export const fruitFiles = [lemon];
