import africanMarigold from "../../plants/flower/african-marigold.json";
import arabianJasmine from "../../plants/flower/arabian-jasmine.json";
import birdOfParadise from "../../plants/flower/bird-of-paradise.json";
import bougainvillea from "../../plants/flower/bougainvillea.json";
import bunchFloweredNarcissus from "../../plants/flower/bunch-flowered-narcissus.json";
import busyLizzie from "../../plants/flower/busy-lizzie.json";
import canna from "../../plants/flower/canna.json";
import carnation from "../../plants/flower/carnation.json";
import celosia from "../../plants/flower/celosia.json";
import chineseHibiscus from "../../plants/flower/chinese-hibiscus.json";
import chrysanthemum from "../../plants/flower/chrysanthemum.json";
import commonJasmine from "../../plants/flower/common-jasmine.json";
import cosmos from "../../plants/flower/cosmos.json";
import dahlia from "../../plants/flower/dahlia.json";
import damaskRose from "../../plants/flower/damask-rose.json";
import frangipani from "../../plants/flower/frangipani.json";
import gardenia from "../../plants/flower/gardenia.json";
import gazania from "../../plants/flower/gazania.json";
import gerbera from "../../plants/flower/gerbera.json";
import globeAmaranth from "../../plants/flower/globe-amaranth.json";
import hollyhock from "../../plants/flower/hollyhock.json";
import hydrangea from "../../plants/flower/hydrangea.json";
import lantana from "../../plants/flower/lantana.json";
import madagascarPeriwinkle from "../../plants/flower/madagascar-periwinkle.json";
import madonnaLily from "../../plants/flower/madonna-lily.json";
import mossRose from "../../plants/flower/moss-rose.json";
import nasturtium from "../../plants/flower/nasturtium.json";
import oleander from "../../plants/flower/oleander.json";
import pansy from "../../plants/flower/pansy.json";
import petunia from "../../plants/flower/petunia.json";
import potMarigold from "../../plants/flower/pot-marigold.json";
import snapdragon from "../../plants/flower/snapdragon.json";
import stock from "../../plants/flower/stock.json";
import sunflower from "../../plants/flower/sunflower.json";
import sweetAlyssum from "../../plants/flower/sweet-alyssum.json";
import sweetPea from "../../plants/flower/sweet-pea.json";
import tulip from "../../plants/flower/tulip.json";
import zinnia from "../../plants/flower/zinnia.json";
import zonalGeranium from "../../plants/flower/zonal-geranium.json";

export const flowerFiles = [
  africanMarigold,
  arabianJasmine,
  birdOfParadise,
  bougainvillea,
  bunchFloweredNarcissus,
  busyLizzie,
  canna,
  carnation,
  celosia,
  chineseHibiscus,
  chrysanthemum,
  commonJasmine,
  cosmos,
  dahlia,
  damaskRose,
  frangipani,
  gardenia,
  gazania,
  gerbera,
  globeAmaranth,
  hollyhock,
  hydrangea,
  lantana,
  madagascarPeriwinkle,
  madonnaLily,
  mossRose,
  nasturtium,
  oleander,
  pansy,
  petunia,
  potMarigold,
  snapdragon,
  stock,
  sunflower,
  sweetAlyssum,
  sweetPea,
  tulip,
  zinnia,
  zonalGeranium,
];
