import type { StaffRole } from "@gharsa/domain";

export interface TestLogin {
  label: string;
  uid: string;
  email: string;
  displayName: string;
  role: StaffRole | null;
  /** A care log from before the account existed earns no points. */
  accountAgeDays?: number;
}

export const GARDENER_LOGIN: TestLogin = {
  label: "Gardener with a garden",
  uid: "test-gardener",
  email: "gardener@gharsa.test",
  displayName: "Salma",
  role: null,
  accountAgeDays: 60,
};

export const TEST_LOGINS: TestLogin[] = [
  GARDENER_LOGIN,
  {
    label: "Store operator",
    uid: "test-store",
    email: "store@gharsa.test",
    displayName: "Karim",
    role: "store",
  },
  {
    label: "Moderator",
    uid: "test-moderator",
    email: "moderator@gharsa.test",
    displayName: "Huda",
    role: "moderator",
  },
  {
    label: "Editor",
    uid: "test-editor",
    email: "editor@gharsa.test",
    displayName: "Tariq",
    role: "editor",
  },
];
