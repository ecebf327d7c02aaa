import almond from "../../plants/fruit/almond.json";
import apple from "../../plants/fruit/apple.json";
import apricot from "../../plants/fruit/apricot.json";
import avocado from "../../plants/fruit/avocado.json";
import banana from "../../plants/fruit/banana.json";
import capeGooseberry from "../../plants/fruit/cape-gooseberry.json";
import datePalm from "../../plants/fruit/date-palm.json";
import fig from "../../plants/fruit/fig.json";
import grape from "../../plants/fruit/grape.json";
import guava from "../../plants/fruit/guava.json";
import kumquat from "../../plants/fruit/kumquat.json";
import lemon from "../../plants/fruit/lemon.json";
import lime from "../../plants/fruit/lime.json";
import loquat from "../../plants/fruit/loquat.json";
import mandarin from "../../plants/fruit/mandarin.json";
import mango from "../../plants/fruit/mango.json";
import melon from "../../plants/fruit/melon.json";
import olive from "../../plants/fruit/olive.json";
import orange from "../../plants/fruit/orange.json";
import papaya from "../../plants/fruit/papaya.json";
import passionFruit from "../../plants/fruit/passion-fruit.json";
import peach from "../../plants/fruit/peach.json";
import pear from "../../plants/fruit/pear.json";
import plum from "../../plants/fruit/plum.json";
import pomegranate from "../../plants/fruit/pomegranate.json";
import pricklyPear from "../../plants/fruit/prickly-pear.json";
import sidr from "../../plants/fruit/sidr.json";
import strawberry from "../../plants/fruit/strawberry.json";
import watermelon from "../../plants/fruit/watermelon.json";

export const fruitFiles = [
  almond,
  apple,
  apricot,
  avocado,
  banana,
  capeGooseberry,
  datePalm,
  fig,
  grape,
  guava,
  kumquat,
  lemon,
  lime,
  loquat,
  mandarin,
  mango,
  melon,
  olive,
  orange,
  papaya,
  passionFruit,
  peach,
  pear,
  plum,
  pomegranate,
  pricklyPear,
  sidr,
  strawberry,
  watermelon,
];
