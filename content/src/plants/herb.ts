import anise from "../../plants/herb/anise.json";
import basil from "../../plants/herb/basil.json";
import bayLaurel from "../../plants/herb/bay-laurel.json";
import blackSeed from "../../plants/herb/black-seed.json";
import chamomile from "../../plants/herb/chamomile.json";
import chives from "../../plants/herb/chives.json";
import coriander from "../../plants/herb/coriander.json";
import cumin from "../../plants/herb/cumin.json";
import dill from "../../plants/herb/dill.json";
import fennel from "../../plants/herb/fennel.json";
import fenugreek from "../../plants/herb/fenugreek.json";
import gardenCress from "../../plants/herb/garden-cress.json";
import ginger from "../../plants/herb/ginger.json";
import habakMint from "../../plants/herb/habak-mint.json";
import henna from "../../plants/herb/henna.json";
import lavender from "../../plants/herb/lavender.json";
import lemonBalm from "../../plants/herb/lemon-balm.json";
import lemonVerbena from "../../plants/herb/lemon-verbena.json";
import lemongrass from "../../plants/herb/lemongrass.json";
import marjoram from "../../plants/herb/marjoram.json";
import moringa from "../../plants/herb/moringa.json";
import oregano from "../../plants/herb/oregano.json";
import parsley from "../../plants/herb/parsley.json";
import peppermint from "../../plants/herb/peppermint.json";
import roselle from "../../plants/herb/roselle.json";
import rosemary from "../../plants/herb/rosemary.json";
import sage from "../../plants/herb/sage.json";
import spearmint from "../../plants/herb/spearmint.json";
import thyme from "../../plants/herb/thyme.json";

export const herbFiles = [
  anise,
  basil,
  bayLaurel,
  blackSeed,
  chamomile,
  chives,
  coriander,
  cumin,
  dill,
  fennel,
  fenugreek,
  gardenCress,
  ginger,
  habakMint,
  henna,
  lavender,
  lemonBalm,
  lemonVerbena,
  lemongrass,
  marjoram,
  moringa,
  oregano,
  parsley,
  peppermint,
  roselle,
  rosemary,
  sage,
  spearmint,
  thyme,
];
