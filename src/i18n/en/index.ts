import { account } from "./account";
import { achievements } from "./achievements";
import { assistant } from "./assistant";
import { auth } from "./auth";
import { calendar } from "./calendar";
import { care } from "./care";
import { catalog } from "./catalog";
import { common } from "./common";
import { community } from "./community";
import { editor } from "./editor";
import { errors } from "./errors";
import { garden } from "./garden";
import { growth } from "./growth";
import { photos } from "./photos";
import { plant } from "./plant";
import { profile } from "./profile";
import { shop } from "./shop";
import { space } from "./space";
import { validation } from "./validation";
import { watering } from "./watering";

export const en = {
  account,
  achievements,
  assistant,
  community,
  editor,
  shop,
  auth,
  calendar,
  care,
  catalog,
  common,
  errors,
  garden,
  growth,
  photos,
  plant,
  profile,
  space,
  validation,
  watering,
};
