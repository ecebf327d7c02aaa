import chilliPepper from "../../plants/vegetable/chilli-pepper.json";
import eggplant from "../../plants/vegetable/eggplant.json";
import molokhia from "../../plants/vegetable/molokhia.json";
import tomato from "../../plants/vegetable/tomato.json";

export const vegetableFiles = [chilliPepper, eggplant, molokhia, tomato];
