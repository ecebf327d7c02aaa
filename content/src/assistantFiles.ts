import type { GardeningTopic, PlantProblem } from "@gharsa/domain";

import careProblems from "../problems/care.json";
import deficiencyProblems from "../problems/deficiency.json";
import diseaseProblems from "../problems/disease.json";
import environmentProblems from "../problems/environment.json";
import pestProblems from "../problems/pest.json";
import careTopics from "../topics/care.json";
import choosingTopics from "../topics/choosing.json";
import feedingTopics from "../topics/feeding.json";
import propagationTopics from "../topics/propagation.json";
import soilTopics from "../topics/soil.json";
import spaceTopics from "../topics/spaces.json";
import wateringTopics from "../topics/watering.json";
import weatherTopics from "../topics/weather.json";

// TypeScript widens the enums of a JSON import to `string`, so the type is
// asserted and the tests parse the files.
export const plantProblems = [
  ...pestProblems,
  ...diseaseProblems,
  ...deficiencyProblems,
  ...careProblems,
  ...environmentProblems,
] as PlantProblem[];

export const gardeningTopics: GardeningTopic[] = [
  ...wateringTopics,
  ...soilTopics,
  ...feedingTopics,
  ...propagationTopics,
  ...spaceTopics,
  ...weatherTopics,
  ...careTopics,
  ...choosingTopics,
];
