import artichoke from "../../plants/vegetable/artichoke.json";
import asparagus from "../../plants/vegetable/asparagus.json";
import beetroot from "../../plants/vegetable/beetroot.json";
import bottleGourd from "../../plants/vegetable/bottle-gourd.json";
import broadBean from "../../plants/vegetable/broad-bean.json";
import broccoli from "../../plants/vegetable/broccoli.json";
import butternutSquash from "../../plants/vegetable/butternut-squash.json";
import cabbage from "../../plants/vegetable/cabbage.json";
import carrot from "../../plants/vegetable/carrot.json";
import cauliflower from "../../plants/vegetable/cauliflower.json";
import celery from "../../plants/vegetable/celery.json";
import chickpea from "../../plants/vegetable/chickpea.json";
import chilliPepper from "../../plants/vegetable/chilli-pepper.json";
import cucumber from "../../plants/vegetable/cucumber.json";
import eggplant from "../../plants/vegetable/eggplant.json";
import garlic from "../../plants/vegetable/garlic.json";
import greenBean from "../../plants/vegetable/green-bean.json";
import kale from "../../plants/vegetable/kale.json";
import khubezaMallow from "../../plants/vegetable/khubeza-mallow.json";
import kohlrabi from "../../plants/vegetable/kohlrabi.json";
import leek from "../../plants/vegetable/leek.json";
import lettuce from "../../plants/vegetable/lettuce.json";
import luffa from "../../plants/vegetable/luffa.json";
import molokhia from "../../plants/vegetable/molokhia.json";
import okra from "../../plants/vegetable/okra.json";
import onion from "../../plants/vegetable/onion.json";
import pakChoi from "../../plants/vegetable/pak-choi.json";
import pea from "../../plants/vegetable/pea.json";
import potato from "../../plants/vegetable/potato.json";
import pumpkin from "../../plants/vegetable/pumpkin.json";
import purslane from "../../plants/vegetable/purslane.json";
import radish from "../../plants/vegetable/radish.json";
import rocket from "../../plants/vegetable/rocket.json";
import spinach from "../../plants/vegetable/spinach.json";
import springOnion from "../../plants/vegetable/spring-onion.json";
import sweetCorn from "../../plants/vegetable/sweet-corn.json";
import sweetPepper from "../../plants/vegetable/sweet-pepper.json";
import sweetPotato from "../../plants/vegetable/sweet-potato.json";
import swissChard from "../../plants/vegetable/swiss-chard.json";
import tomato from "../../plants/vegetable/tomato.json";
import turnip from "../../plants/vegetable/turnip.json";
import zucchini from "../../plants/vegetable/zucchini.json";

export const vegetableFiles = [
  artichoke,
  asparagus,
  beetroot,
  bottleGourd,
  broadBean,
  broccoli,
  butternutSquash,
  cabbage,
  carrot,
  cauliflower,
  celery,
  chickpea,
  chilliPepper,
  cucumber,
  eggplant,
  garlic,
  greenBean,
  kale,
  khubezaMallow,
  kohlrabi,
  leek,
  lettuce,
  luffa,
  molokhia,
  okra,
  onion,
  pakChoi,
  pea,
  potato,
  pumpkin,
  purslane,
  radish,
  rocket,
  spinach,
  springOnion,
  sweetCorn,
  sweetPepper,
  sweetPotato,
  swissChard,
  tomato,
  turnip,
  zucchini,
];
