import aloeVera from "../../plants/succulent/aloe-vera.json";
import bunnyEarsCactus from "../../plants/succulent/bunny-ears-cactus.json";
import centuryPlant from "../../plants/succulent/century-plant.json";
import crownOfThorns from "../../plants/succulent/crown-of-thorns.json";
import desertRose from "../../plants/succulent/desert-rose.json";
import flamingKaty from "../../plants/succulent/flaming-katy.json";
import goldenBarrelCactus from "../../plants/succulent/golden-barrel-cactus.json";
import holidayCactus from "../../plants/succulent/holiday-cactus.json";
import houseleek from "../../plants/succulent/houseleek.json";
import jadePlant from "../../plants/succulent/jade-plant.json";
import mexicanSnowball from "../../plants/succulent/mexican-snowball.json";

export const succulentFiles = [
  aloeVera,
  bunnyEarsCactus,
  centuryPlant,
  crownOfThorns,
  desertRose,
  flamingKaty,
  goldenBarrelCactus,
  holidayCactus,
  houseleek,
  jadePlant,
  mexicanSnowball,
];
