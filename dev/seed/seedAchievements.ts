import {
  type Challenge,
  type ChallengeEntry,
  getChallengeEntryPath,
  getChallengePath,
  getChallengePeriod,
  getLocalDate,
  addDays,
  getWeekStart,
} from "@gharsa/domain";

import {
  mergePublicProfile,
  recordPointEvents,
  runLedgerTransaction,
} from "../../functions/src/achievements/ledger";
import { GARDENER_LOGIN } from "../testLogins";

import type { AdminClient } from "./connectAdmin";
import { SEED_TIME_ZONE } from "./seedAccount";

export const ACTIVE_CHALLENGE_ID = "c4a11e00-0000-4000-8000-000000000001";

interface SampleChallenge extends Omit<Challenge, "startsAt" | "endsAt"> {
  /** The first and the last day, counted from today. */
  dayRange: [number, number];
  participantCount: number;
}

const SAMPLE_CHALLENGES: SampleChallenge[] = [
  {
    id: ACTIVE_CHALLENGE_ID,
    titleAr: "أول زهرة في الموسم",
    titleEn: "Season’s first bloom",
    descriptionAr: "صوّر أول زهرة تتفتح عندك هذا الموسم، وأخبرنا كم انتظرتها.",
    descriptionEn:
      "Photograph the first flower to open this season, and tell us how long you waited for it.",
    cover: "sunflower",
    points: 50,
    dayRange: [-14, 6],
    participantCount: 11,
  },
  {
    id: "c4a11e00-0000-4000-8000-000000000002",
    titleAr: "من الشرفة إلى المائدة",
    titleEn: "Balcony to table",
    descriptionAr: "حضّر طبقًا فيه شيء زرعته بنفسك، ولو بضع أوراق من النعناع.",
    descriptionEn:
      "Make a dish with something that you grew yourself. A few mint leaves count.",
    cover: "tomato",
    points: 80,
    dayRange: [-3, 18],
    participantCount: 7,
  },
  {
    id: "c4a11e00-0000-4000-8000-000000000003",
    titleAr: "نبتة من عُقلة",
    titleEn: "Grow one from a cutting",
    descriptionAr: "ضع غصن ريحان أو نعناع في كوب ماء، وأرِنا جذوره الأولى.",
    descriptionEn:
      "Stand a sprig of basil or mint in a glass of water, and show us its first roots.",
    cover: "basil",
    points: 40,
    dayRange: [5, 19],
    participantCount: 3,
  },
  {
    id: "c4a11e00-0000-4000-8000-000000000004",
    titleAr: "ركني الأخضر",
    titleEn: "My green corner",
    descriptionAr: "أرِنا الركن الذي تشرب فيه شايك بين نباتاتك.",
    descriptionEn:
      "Show us the corner where you drink your tea among your plants.",
    cover: "monstera",
    points: 30,
    dayRange: [-35, -21],
    participantCount: 9,
  },
];

/** For `demo-1` to `demo-12`. Two weekly scores tie. */
const DEMO_SCORES: [
  weeklyPoints: number,
  earlierPoints: number,
  streakDays: number,
][] = [
  [96, 1240, 41],
  [84, 2310, 112],
  [72, 660, 23],
  [58, 420, 16],
  [46, 890, 31],
  [40, 150, 8],
  [32, 310, 14],
  [26, 96, 5],
  [18, 204, 9],
  [12, 48, 3],
  [12, 20, 2],
  [4, 8, 1],
];

async function seedChallenges({ firestore }: AdminClient): Promise<void> {
  const today = getLocalDate(Date.now(), SEED_TIME_ZONE);
  for (const {
    id,
    dayRange,
    participantCount,
    ...content
  } of SAMPLE_CHALLENGES) {
    const period = getChallengePeriod(
      {
        firstDate: addDays(today, dayRange[0]),
        lastDate: addDays(today, dayRange[1]),
      },
      SEED_TIME_ZONE
    );
    await firestore.doc(getChallengePath(id)).set({ ...content, ...period });

    for (let number = 1; number <= participantCount; number += 1) {
      const userId = `demo-${number}`;
      const entryRef = firestore.doc(getChallengeEntryPath(id, userId));
      if ((await entryRef.get()).exists) continue;
      await entryRef.set({
        challengeId: id,
        userId,
        postId: null,
        joinedAt: Date.now(),
      } satisfies ChallengeEntry);
    }
  }
}

function seedScore(
  { firestore }: AdminClient,
  uid: string,
  [weeklyPoints, earlierPoints, streakDays]: [number, number, number?]
): Promise<void> {
  const weekStart = getWeekStart(Date.now());
  const pointsByWeek = {
    [weekStart]: weeklyPoints,
    [addDays(weekStart, -7)]: earlierPoints,
  };

  return runLedgerTransaction(
    { firestore, getCurrentTime: Date.now },
    uid,
    async (ledger) => {
      await recordPointEvents(
        ledger,
        [{ cause: "care", causeId: "seed", pointsByWeek }],
        streakDays
          ? {
              streak: streakDays,
              logs: streakDays * 5,
              harvests: Math.floor(streakDays / 2),
            }
          : undefined
      );
      if (streakDays) mergePublicProfile(ledger, { streakDays });
    }
  );
}

export async function seedAchievements(admin: AdminClient): Promise<void> {
  await seedChallenges(admin);
  // Her streak and badges come from the logs of her garden.
  await seedScore(admin, GARDENER_LOGIN.uid, [28, 118]);
  for (const [index, score] of DEMO_SCORES.entries()) {
    await seedScore(admin, `demo-${index + 1}`, score);
  }
}
