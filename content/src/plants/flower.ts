import arabianJasmine from "../../plants/flower/arabian-jasmine.json";
import sunflower from "../../plants/flower/sunflower.json";

export const flowerFiles = [arabianJasmine, sunflower];
