import { screen } from "@testing-library/react-native";

import { bringAppToForeground, pressControl, TEST_NOW } from "@/test-utils";
import {
  buildOpenCase,
  createCommunityServices,
  NO_CONNECTION_MESSAGE,
  rejectAsUnreachable,
  renderCommunity,
} from "@/test-utils/communityFixtures";
import { applyResolution } from "@gharsa/domain";

const OPEN_CASE = { ...buildOpenCase("post"), id: "case" };

async function openConsole(caseFields = {}) {
  const services = createCommunityServices({
    cases: [{ ...OPEN_CASE, ...caseFields }],
  });
  const { auth, callables, communityRemote } = services.backend;
  const { data } = communityRemote;
  auth.refreshRole.mockResolvedValue("moderator");
  callables.resolveReports = jest.fn(({ resolution }) => {
    data.cases = data.cases.map((openCase) => ({
      ...openCase,
      ...applyResolution(openCase, resolution),
      moderatorId: "salma",
    }));
    return null;
  });
  callables.setSuspension = ({ userId, isSuspended }) => {
    data.suspensions = isSuspended
      ? [{ id: userId, userId, createdAt: TEST_NOW }]
      : [];
    return null;
  };
  await renderCommunity(services);
  await pressControl("Moderation");
  return { auth, communityRemote, resolveReports: callables.resolveReports };
}

it("is not offered to a gardener", async () => {
  await renderCommunity();

  expect(
    screen.queryByRole("button", { name: "Moderation" })
  ).not.toBeOnTheScreen();
});

it("hides the queue once the role is withdrawn", async () => {
  const { auth } = await openConsole();
  auth.refreshRole.mockResolvedValue(null);

  await bringAppToForeground();

  expect(screen.getByText("For moderators only")).toBeOnTheScreen();
});

it("opens any photo of a reported post without a swipe", async () => {
  await openConsole({ photos: ["first", "second", "third", "fourth"] });

  await pressControl("Photo 4 of 4");

  expect(screen.getByText("4 of 4")).toBeOnTheScreen();
});

it("removes a resolved row, although the refetch fails", async () => {
  const { communityRemote } = await openConsole();
  communityRemote.fetchCases = rejectAsUnreachable;

  await pressControl("Hide");

  expect(screen.queryByText("Cheap seeds")).not.toBeOnTheScreen();
});

it("shows the reported content and its reasons", async () => {
  await openConsole();

  expect(await screen.findByText("Cheap seeds")).toBeOnTheScreen();
  expect(screen.getByText("Spam or advertising (2)")).toBeOnTheScreen();
});

it("shows an assistant's answer with its question, and no author to suspend", async () => {
  await openConsole({
    target: { type: "assistantAnswer" },
    questionText: "And a cactus?",
  });

  expect(await screen.findByText("And a cactus?")).toBeOnTheScreen();
  expect(screen.queryByText(/Nour/)).not.toBeOnTheScreen();
});

it.each([
  ["Hide", "hide", {}],
  ["Dismiss", "dismiss", {}],
  ["Restore", "restore", { hidden: true }],
  ["Keep hidden", "hide", { hidden: true }],
  ["Mark as reviewed", "dismiss", { target: { type: "assistantAnswer" } }],
])(
  "sends %s as %s, and removes the row",
  async (label, resolution, caseFields) => {
    const { resolveReports } = await openConsole(caseFields);

    await pressControl(label);

    expect(resolveReports.mock.lastCall[0]).toMatchObject({
      caseId: "case",
      resolution,
    });
    expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  }
);

it("offers no resolution for the moderator's own post", async () => {
  await openConsole({ userId: "salma" });

  expect(screen.getByText(/another moderator decides/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Dismiss")).not.toBeOnTheScreen();
});

it("names the moderator who hid a post", async () => {
  await openConsole();
  await pressControl("Hide");

  await pressControl("Hidden", "tab");

  expect(await screen.findByText("Hidden by Salma")).toBeOnTheScreen();
});

it("retries a failed action with the same id", async () => {
  const { resolveReports } = await openConsole();
  resolveReports.mockImplementationOnce(rejectAsUnreachable);
  await pressControl("Hide");
  expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();

  await pressControl("Hide");

  const [firstCall, secondCall] = resolveReports.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

describe("a suspension", () => {
  async function suspendAuthor() {
    await openConsole();
    await pressControl("Suspend Nour");
    await pressControl("Suspend account");
  }

  it("is marked on the author's case", async () => {
    await suspendAuthor();

    expect(await screen.findByText("Author suspended")).toBeOnTheScreen();
  });

  it("can be lifted", async () => {
    await suspendAuthor();
    await pressControl("Suspended", "tab");

    await pressControl("Lift the suspension of Nour");

    expect(await screen.findByText("Nobody is suspended")).toBeOnTheScreen();
  });
});
