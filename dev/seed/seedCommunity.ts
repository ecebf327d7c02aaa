import { FieldValue, type Firestore } from "firebase-admin/firestore";

import {
  getCommentPath,
  getFollowPath,
  getLikePath,
  getPostPath,
  getUserPath,
  HOUR_MS,
  type Post,
  type PostComment,
  type ReportReason,
  type ReportTarget,
} from "@gharsa/domain";

import { findUser } from "../../functions/src/auth/findUser";
import { createReport } from "../../functions/src/community/createReport";
import {
  copyNameAndAvatar,
  recountFollows,
  recountPosts,
} from "../../functions/src/community/derivedFields";
import { encodePhoto } from "../../functions/src/media/encodePhoto";
import { saveMedia } from "../../functions/src/media/mediaStorage";
import { GARDENER_LOGIN } from "../testLogins";

import type { AdminClient } from "./connectAdmin";
import { drawGardenScene, type GardenScene } from "./drawGardenScene";
import {
  DEMO_GARDENER_NAMES,
  SAMPLE_POSTS,
  type SamplePost,
} from "./sampleCommunity";
import { seedAccount } from "./seedAccount";
import { ACTIVE_CHALLENGE_ID } from "./seedAchievements";

const COMMENT_INTERVAL_MS = HOUR_MS / 3;
/** The last demo gardener only posts spam, for the moderator's queue. */
const MEMBER_COUNT = DEMO_GARDENER_NAMES.length - 1;
const AVATAR_SCENES: Record<string, GardenScene> = {
  "demo-1": ["terrace", "lemon"],
  "demo-2": ["rooftop", "arabian-jasmine"],
  "demo-5": ["balcony", "sunflower"],
  "demo-7": ["window", "monstera"],
  "demo-8": ["rooftop", "bunny-ears-cactus"],
};

function getDemoUid(gardenerNumber: number): string {
  return `demo-${gardenerNumber}`;
}

/** The `count` members after `gardenerNumber`, wrapping around. */
function listNextMembers(gardenerNumber: number, count: number): string[] {
  return Array.from({ length: count }, (_, offset) =>
    getDemoUid(((gardenerNumber + offset) % MEMBER_COUNT) + 1)
  );
}

function getSampleUuid(index: number): string {
  return `c0000000-0000-4000-8000-${String(index).padStart(12, "0")}`;
}

async function saveScene(
  firestore: Firestore,
  scene: GardenScene,
  { ownerUid, documentPath }: { ownerUid: string; documentPath: string }
): Promise<string> {
  const photo = await encodePhoto(await drawGardenScene(scene));
  return saveMedia(firestore, photo, {
    ownerUid,
    documentPath,
    unreferencedSince: null,
  });
}

async function seedGardener(
  admin: AdminClient,
  uid: string,
  displayName: string
): Promise<void> {
  if (await findUser(admin.auth, { uid })) return;

  const scene = AVATAR_SCENES[uid];
  const avatarUrl = scene
    ? await saveScene(admin.firestore, scene, {
        ownerUid: uid,
        documentPath: getUserPath(uid),
      })
    : null;
  await seedAccount(
    admin,
    { uid, displayName, email: `${uid}@gharsa.test`, role: null },
    { avatarUrl }
  );
}

async function seedReports(
  firestore: Firestore,
  target: ReportTarget,
  reasons: ReportReason[] = []
): Promise<void> {
  for (const [index, reason] of reasons.entries()) {
    await createReport(
      { target, reason },
      { firestore, uid: getDemoUid(index + 1), now: Date.now() - HOUR_MS }
    );
  }
}

async function seedPost(
  firestore: Firestore,
  postId: string,
  sample: SamplePost
): Promise<void> {
  const postRef = firestore.doc(getPostPath(postId));
  if ((await postRef.get()).exists) return;

  const { author, caption, likeCount, comments = [] } = sample;
  const userId = getDemoUid(author);
  const createdAt = Date.now() - sample.ageHours * HOUR_MS;
  const photos = await Promise.all(
    sample.scenes.map((scene) =>
      saveScene(firestore, scene, {
        ownerUid: userId,
        documentPath: postRef.path,
      })
    )
  );
  const batch = firestore.batch().set(postRef, {
    userId,
    photos,
    caption,
    challengeId: sample.isChallengeEntry ? ACTIVE_CHALLENGE_ID : null,
    likeCount,
    commentCount: comments.length,
    hidden: false,
    createdAt,
  } satisfies Omit<Post, "id">);
  for (const likerId of listNextMembers(author, likeCount)) {
    batch.set(firestore.doc(getLikePath(postId, likerId)), {
      userId: likerId,
      postId,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  for (const [index, comment] of comments.entries()) {
    batch.set(firestore.doc(getCommentPath(postId, getSampleUuid(index))), {
      postId,
      userId: getDemoUid(comment.author),
      text: comment.text,
      hidden: false,
      createdAt: createdAt + (index + 1) * COMMENT_INTERVAL_MS,
    } satisfies Omit<PostComment, "id">);
  }
  await batch.commit();

  for (const [index, { reports }] of comments.entries()) {
    const commentId = getSampleUuid(index);
    await seedReports(
      firestore,
      { type: "comment", postId, commentId },
      reports
    );
  }
  await seedReports(firestore, { type: "post", postId }, sample.reports);
}

async function seedFollows(firestore: Firestore): Promise<void> {
  const batch = firestore.batch();
  function addFollow(followerId: string, followeeId: string): void {
    batch.set(firestore.doc(getFollowPath(followerId, followeeId)), {
      followerId,
      followeeId,
      createdAt: FieldValue.serverTimestamp(),
    });
  }

  for (let member = 1; member <= MEMBER_COUNT; member += 1) {
    const uid = getDemoUid(member);
    const followeeIds = new Set([getDemoUid(1), ...listNextMembers(member, 1)]);
    followeeIds.delete(uid);
    followeeIds.forEach((followeeId) => addFollow(uid, followeeId));
  }
  listNextMembers(0, 6).forEach((uid) => addFollow(GARDENER_LOGIN.uid, uid));
  listNextMembers(0, 3).forEach((uid) => addFollow(uid, GARDENER_LOGIN.uid));
  await batch.commit();
}

/** The emulator runs triggers one at a time, so their results would lag. */
async function derivePublicProfile(
  firestore: Firestore,
  uid: string
): Promise<void> {
  await copyNameAndAvatar(firestore, uid);
  await recountPosts(firestore, uid);
  await recountFollows(firestore, uid, uid);
}

export async function seedCommunity(admin: AdminClient): Promise<void> {
  const { firestore } = admin;
  await Promise.all(
    DEMO_GARDENER_NAMES.map((name, index) =>
      seedGardener(admin, getDemoUid(index + 1), name)
    )
  );
  await Promise.all(
    SAMPLE_POSTS.map((sample, index) =>
      seedPost(firestore, getSampleUuid(index), sample)
    )
  );
  await seedFollows(firestore);
  await Promise.all(
    DEMO_GARDENER_NAMES.map((_name, index) =>
      derivePublicProfile(firestore, getDemoUid(index + 1))
    )
  );
}
