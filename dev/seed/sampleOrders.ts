import { GARDENER_LOGIN } from "../testLogins";

import type { SampleOrder } from "./seedOrder";

export const SAMPLE_BUYER = {
  uid: GARDENER_LOGIN.uid,
  name: "Salma Hassan",
  phone: "01012345678",
  cityId: "cairo",
  address: "12 Road 9, Maadi, 3rd floor, flat 6",
  notes: "Please call when you are downstairs.",
};

const GIZA_BUYER = {
  uid: "sample-buyer-giza",
  name: "عمر عبد الله",
  phone: "+201100000123",
  cityId: "giza",
  address: "45 شارع التحرير، الدقي، الطابق الثاني",
  notes: "",
};

const ALEXANDRIA_BUYER = {
  uid: "sample-buyer-alexandria",
  name: "Mona Fathy",
  phone: "01200000456",
  cityId: "alexandria",
  address: "8 Syria Street, Roushdy",
  notes: "",
};

export const SAMPLE_ORDERS: SampleOrder[] = [
  {
    buyer: SAMPLE_BUYER,
    quantities: { "tomato-seeds": 4, "clay-pot": 1 },
    status: "out_for_delivery",
    ageHours: 1,
  },
  {
    buyer: SAMPLE_BUYER,
    quantities: { "lemon-plant": 1, "basil-seeds": 2, "wooden-tub": 1 },
    status: "delivered",
    ageHours: 200,
  },
  {
    buyer: SAMPLE_BUYER,
    quantities: { "monstera-plant": 1 },
    status: "cancelled",
    ageHours: 400,
  },
  {
    buyer: GIZA_BUYER,
    quantities: { "arabian-jasmine-plant": 2, "ribbed-pot": 2 },
    status: "placed",
    ageHours: 3,
  },
  {
    buyer: ALEXANDRIA_BUYER,
    quantities: { "olive-plant": 1 },
    status: "placed",
    ageHours: 1,
  },
  {
    buyer: ALEXANDRIA_BUYER,
    quantities: { "spearmint-plant": 3, "window-box": 1 },
    status: "confirmed",
    ageHours: 2,
  },
  {
    buyer: GIZA_BUYER,
    quantities: { "aloe-vera-plant": 2, "succulent-bowl": 1 },
    status: "delivered",
    ageHours: 0,
  },
  {
    buyer: ALEXANDRIA_BUYER,
    quantities: { "bougainvillea-plant": 1 },
    status: "refused",
    ageHours: 0,
  },
];
