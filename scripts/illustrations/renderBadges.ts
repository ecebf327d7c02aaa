import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { BADGE_RULES, type BadgeRule } from "@gharsa/domain";

import { LOG_EMBLEMS, STREAK_EMBLEMS } from "./badges/careEmblems";
import { CHALLENGE_EMBLEMS, POST_EMBLEMS } from "./badges/communityEmblems";
import { composeBadgeSvg, type Emblem, FRAMES } from "./badges/frames";
import { HARVEST_EMBLEMS } from "./badges/harvestEmblems";
import { encodeWebp, type WebpFormat } from "./rasterize";

const BADGE_FORMAT: WebpFormat = { size: 336, quality: 60, alphaQuality: 30 };

const EMBLEMS_BY_RULE: Record<BadgeRule, Record<string, Emblem>> = {
  streak: STREAK_EMBLEMS,
  logs: LOG_EMBLEMS,
  harvests: HARVEST_EMBLEMS,
  posts: POST_EMBLEMS,
  challenge: CHALLENGE_EMBLEMS,
};

export async function renderBadges(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const rule of BADGE_RULES) {
    for (const [name, emblem] of Object.entries(EMBLEMS_BY_RULE[rule])) {
      await writeFile(
        path.join(outputDirectory, `${name}.webp`),
        await encodeWebp(composeBadgeSvg(FRAMES[rule], emblem), BADGE_FORMAT)
      );
    }
  }
}
