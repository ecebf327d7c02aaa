import { randomUUID } from "node:crypto";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  HOUR_MS,
  type ModerationCase,
  type Post,
  type PostComment,
  publicProfileSchema,
} from "@gharsa/domain";

import {
  createTestServices,
  TEST_ACCOUNT,
  TEST_NOW,
} from "./createTestServices";
import { TEST_PHOTO_URL } from "./growthFixtures";
import { openTab, pressControl } from "./interactions";
import { renderApp } from "./renderApp";

export const NO_CONNECTION_MESSAGE = /^No connection/;

const PROFILES = [
  { id: TEST_ACCOUNT.uid, displayName: "Salma", postCount: 1 },
  { id: "nour", displayName: "Nour", postCount: 2, followerCount: 4 },
  { id: "omar", displayName: "Omar", postCount: 1 },
].map((profile) => publicProfileSchema.parse(profile));

export function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BackendError({ code: "unreachable" }));
}

export function buildPost(fields: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    userId: "nour",
    photos: [TEST_PHOTO_URL],
    caption: "Three lemons",
    challengeId: null,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
    createdAt: TEST_NOW - 2 * HOUR_MS,
    ...fields,
  };
}

export function buildOpenCase(postId: string): ModerationCase {
  return {
    id: `case-${postId}`,
    target: { type: "post", postId },
    userId: "nour",
    text: "Cheap seeds",
    questionText: null,
    photos: [],
    hidden: false,
    status: "open",
    reasonCounts: { spam: 2 },
    moderatorId: null,
    createdAt: TEST_NOW,
  };
}

export function buildComment(
  postId: string,
  fields: Partial<PostComment> = {}
): PostComment {
  return {
    id: randomUUID(),
    postId,
    userId: "omar",
    text: "Lovely",
    hidden: false,
    createdAt: TEST_NOW - HOUR_MS,
    ...fields,
  };
}

/** Services whose community holds `data`, and the gardeners Salma, Nour and Omar. */
export function createCommunityServices(data = {}) {
  const services = createTestServices();
  Object.assign(services.backend.communityRemote.data, {
    profiles: PROFILES,
    ...data,
  });
  return services;
}

/** Renders the app on the Community tab. */
export async function renderCommunity(
  services = createCommunityServices(),
  options = {}
) {
  await renderApp({ services, ...options });
  await openTab("Community");
  return services;
}

export async function renderAllPosts(data = {}) {
  const services = await renderCommunity(createCommunityServices(data));
  await pressControl("All", "tab");
  return services;
}
