import monstera from "../../plants/houseplant/monstera.json";
import snakePlant from "../../plants/houseplant/snake-plant.json";

export const houseplantFiles = [monstera, snakePlant];
