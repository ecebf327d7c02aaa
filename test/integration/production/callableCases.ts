import { randomUUID } from "node:crypto";

import { badges, catalogPlants, dailyTips } from "@gharsa/content";
import {
  type CallableName,
  CHALLENGE_COVERS,
  productFieldsSchema,
  type StaffRole,
} from "@gharsa/domain";

import {
  buildProduct,
  CAIRO_DELIVERY,
} from "../../../domain/src/test-utils/shop";
import { getMediaUrl } from "../../../functions/src/media/mediaStorage";

interface CallableCase {
  access: "public" | "signedIn" | StaffRole;
  /** A request that the callable's schema accepts. */
  input: Record<string, unknown>;
}

export function createMediaUrl(): string {
  return getMediaUrl(randomUUID().replaceAll("-", ""));
}

const ID = randomUUID();
const EMAIL = "salma@example.com";
const PHOTO_BASE64 = "cGhvdG8=";
const COORDINATES = { lat: 30, lon: 31.2 };
const MESSAGE = {
  messageId: ID,
  text: "Why is my basil yellow?",
  language: "en",
  timeZone: "Africa/Cairo",
  catalogPlantId: "basil",
  previousMessageId: randomUUID(),
};

export const CALLABLE_CASES: Record<CallableName, CallableCase> = {
  requestCode: { access: "public", input: { email: EMAIL, language: "ar" } },
  verifyCode: { access: "public", input: { email: EMAIL, code: "123456" } },
  getDeletionStatus: { access: "public", input: { uid: ID } },
  deleteUserAccount: { access: "signedIn", input: {} },
  searchCities: { access: "signedIn", input: { query: "Cairo" } },
  findNearestCity: { access: "signedIn", input: COORDINATES },
  getWeather: { access: "signedIn", input: COORDINATES },
  uploadMedia: { access: "signedIn", input: { base64: PHOTO_BASE64 } },
  removeMedia: { access: "signedIn", input: { url: createMediaUrl() } },

  assistantAsk: { access: "signedIn", input: MESSAGE },
  identifyPlant: {
    access: "signedIn",
    input: { ...MESSAGE, photoBase64: PHOTO_BASE64 },
  },
  diagnosePlant: {
    access: "signedIn",
    input: { ...MESSAGE, photoBase64: PHOTO_BASE64 },
  },
  getAssistantStatus: { access: "signedIn", input: {} },
  setAssistantConsent: { access: "signedIn", input: { isGranted: true } },
  copyAssistantPhoto: { access: "signedIn", input: { messageId: ID } },

  placeOrder: {
    access: "signedIn",
    input: {
      orderId: ID,
      name: "Salma",
      phone: "01001234567",
      cityId: "cairo",
      address: "12 Nile Street",
      notes: "Third floor",
      items: [{ productId: "clay-pot", qty: 1 }],
      expectedTotalMinor: 5000,
      expectedCurrency: "EGP",
    },
  },
  cancelOrder: {
    access: "signedIn",
    input: { orderId: ID, expectedStatus: "placed" },
  },
  updateOrderStatus: {
    access: "store",
    input: {
      orderId: ID,
      expectedStatus: "out_for_delivery",
      status: "delivered",
      cashCollectedMinor: 5000,
    },
  },
  saveProduct: {
    access: "store",
    input: {
      ...productFieldsSchema.parse(
        buildProduct({ photos: [createMediaUrl()] })
      ),
      initialStock: 10,
    },
  },
  adjustStock: {
    access: "store",
    input: { adjustmentId: ID, productId: "clay-pot", delta: 5 },
  },
  saveDeliveryCity: {
    access: "store",
    input: CAIRO_DELIVERY,
  },

  acceptCommunityRules: { access: "signedIn", input: {} },
  createPost: {
    access: "signedIn",
    input: {
      postId: ID,
      photos: [{ url: createMediaUrl() }],
      caption: "First harvest",
      challengeId: ID,
    },
  },
  deletePost: { access: "signedIn", input: { postId: ID } },
  createComment: {
    access: "signedIn",
    input: { postId: ID, commentId: ID, text: "Lovely" },
  },
  deleteComment: { access: "signedIn", input: { postId: ID, commentId: ID } },
  createReport: {
    access: "signedIn",
    input: { target: { type: "post", postId: ID }, reason: "spam" },
  },
  resolveReports: {
    access: "moderator",
    input: { actionId: ID, caseId: ID, resolution: "dismiss" },
  },
  setSuspension: {
    access: "moderator",
    input: { actionId: ID, userId: ID, isSuspended: true },
  },

  joinChallenge: { access: "signedIn", input: { challengeId: ID } },
  leaveChallenge: { access: "signedIn", input: { challengeId: ID } },
  markBadgeCelebrated: { access: "signedIn", input: { badgeId: badges[0].id } },
  saveChallenge: {
    access: "moderator",
    input: {
      id: ID,
      titleAr: "أسبوع الأعشاب",
      titleEn: "Herb week",
      descriptionAr: "شارك صورة أعشابك",
      descriptionEn: "Share a photo of your herbs",
      points: 50,
      cover: CHALLENGE_COVERS[0],
      startsAt: Date.parse("2027-04-01"),
      endsAt: Date.parse("2027-04-08"),
    },
  },
  deleteChallenge: { access: "moderator", input: { challengeId: ID } },

  saveCatalogPlant: {
    access: "editor",
    input: { content: catalogPlants[0], expected: null },
  },
  saveDailyTip: {
    access: "editor",
    input: { content: dailyTips[0], expected: null },
  },
  saveBadge: {
    access: "editor",
    input: { content: badges[0], expected: null },
  },
};
