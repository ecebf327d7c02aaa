import africanViolet from "../../plants/houseplant/african-violet.json";
import anthurium from "../../plants/houseplant/anthurium.json";
import arecaPalm from "../../plants/houseplant/areca-palm.json";
import arrowheadPlant from "../../plants/houseplant/arrowhead-plant.json";
import babyRubberPlant from "../../plants/houseplant/baby-rubber-plant.json";
import birdsNestFern from "../../plants/houseplant/birds-nest-fern.json";
import bostonFern from "../../plants/houseplant/boston-fern.json";
import castIronPlant from "../../plants/houseplant/cast-iron-plant.json";
import chineseEvergreen from "../../plants/houseplant/chinese-evergreen.json";
import chineseMoneyPlant from "../../plants/houseplant/chinese-money-plant.json";
import coleus from "../../plants/houseplant/coleus.json";
import cornPlant from "../../plants/houseplant/corn-plant.json";
import croton from "../../plants/houseplant/croton.json";
import dragonTree from "../../plants/houseplant/dragon-tree.json";
import dumbCane from "../../plants/houseplant/dumb-cane.json";
import dwarfUmbrellaTree from "../../plants/houseplant/dwarf-umbrella-tree.json";
import englishIvy from "../../plants/houseplant/english-ivy.json";
import fiddleLeafFig from "../../plants/houseplant/fiddle-leaf-fig.json";
import heartleafPhilodendron from "../../plants/houseplant/heartleaf-philodendron.json";
import inchPlant from "../../plants/houseplant/inch-plant.json";
import luckyBamboo from "../../plants/houseplant/lucky-bamboo.json";
import monstera from "../../plants/houseplant/monstera.json";
import mothOrchid from "../../plants/houseplant/moth-orchid.json";
import parlourPalm from "../../plants/houseplant/parlour-palm.json";
import peaceLily from "../../plants/houseplant/peace-lily.json";
import peacockPlant from "../../plants/houseplant/peacock-plant.json";
import ponytailPalm from "../../plants/houseplant/ponytail-palm.json";
import pothos from "../../plants/houseplant/pothos.json";
import prayerPlant from "../../plants/houseplant/prayer-plant.json";
import rubberPlant from "../../plants/houseplant/rubber-plant.json";
import snakePlant from "../../plants/houseplant/snake-plant.json";
import spiderPlant from "../../plants/houseplant/spider-plant.json";
import spinelessYucca from "../../plants/houseplant/spineless-yucca.json";
import weepingFig from "../../plants/houseplant/weeping-fig.json";
import zzPlant from "../../plants/houseplant/zz-plant.json";

export const houseplantFiles = [
  africanViolet,
  anthurium,
  arecaPalm,
  arrowheadPlant,
  babyRubberPlant,
  birdsNestFern,
  bostonFern,
  castIronPlant,
  chineseEvergreen,
  chineseMoneyPlant,
  coleus,
  cornPlant,
  croton,
  dragonTree,
  dumbCane,
  dwarfUmbrellaTree,
  englishIvy,
  fiddleLeafFig,
  heartleafPhilodendron,
  inchPlant,
  luckyBamboo,
  monstera,
  mothOrchid,
  parlourPalm,
  peaceLily,
  peacockPlant,
  ponytailPalm,
  pothos,
  prayerPlant,
  rubberPlant,
  snakePlant,
  spiderPlant,
  spinelessYucca,
  weepingFig,
  zzPlant,
];
