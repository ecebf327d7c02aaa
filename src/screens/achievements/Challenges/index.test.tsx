import { screen } from "@testing-library/react-native";

import {
  bringAppToForeground,
  pressControl,
  TEST_ACCOUNT,
  TEST_NOW,
} from "@/test-utils";
import {
  buildChallenge,
  createAchievementsServices,
  openAchievements,
} from "@/test-utils/achievementsFixtures";
import {
  buildPost,
  rejectAsUnreachable,
  renderCommunity,
} from "@/test-utils/communityFixtures";
import { UTC_DAY_MS } from "@gharsa/domain";

const ACTIVE = buildChallenge();
const UPCOMING = buildChallenge({
  titleEn: "Cuttings",
  startsAt: TEST_NOW + 2 * UTC_DAY_MS,
});
const FINISHED = buildChallenge({ titleEn: "Green corner", endsAt: TEST_NOW });

function buildEntry(fields = {}) {
  return {
    challengeId: ACTIVE.id,
    userId: TEST_ACCOUNT.uid,
    postId: null,
    joinedAt: TEST_NOW,
    ...fields,
  };
}

function createChallengeServices(entries = []) {
  const services = createAchievementsServices({
    challenges: [ACTIVE, UPCOMING, FINISHED],
    entries,
  });
  const {
    callables,
    achievementsRemote: { data },
  } = services.backend;
  callables.joinChallenge = (key) => {
    data.entries = [...data.entries, buildEntry(key)];
  };
  callables.leaveChallenge = () => {
    data.entries = [];
  };
  return services;
}

async function openChallenge(
  phase,
  title,
  services = createChallengeServices()
) {
  await openAchievements(services, "Challenges");
  await pressControl(phase, "tab");
  await pressControl(title);
}

describe("the challenge list", () => {
  it.each([
    ["Active", /^First bloom.*6 days left/],
    ["Upcoming", /^Cuttings.*Starts in 2 days/],
    ["Finished", /^Green corner.*Ended/],
  ])("shows only its own challenges under %s", async (phase, expectedText) => {
    await openAchievements(createChallengeServices(), "Challenges");

    await pressControl(phase, "tab");

    expect(
      await screen.findByRole("button", { name: /50 points/ })
    ).toHaveTextContent(expectedText);
  });
});

describe("a challenge", () => {
  it("counts the user among its participants after Join", async () => {
    await openChallenge(
      "Active",
      /First bloom/,
      createChallengeServices([buildEntry({ userId: "omar" })])
    );

    await pressControl("Join the challenge");

    expect(await screen.findByText("2 gardeners")).toBeOnTheScreen();
    expect(screen.getByLabelText("Join: done")).toBeOnTheScreen();
  });

  it("says why joining failed", async () => {
    const services = createChallengeServices();
    delete services.backend.callables.joinChallenge;
    await openChallenge("Active", /First bloom/, services);

    await pressControl("Join the challenge");

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Join: not yet")).toBeOnTheScreen();
  });

  it("can be left before posting", async () => {
    await openChallenge(
      "Active",
      /First bloom/,
      createChallengeServices([buildEntry()])
    );

    await pressControl("Leave the challenge");

    expect(screen.getByLabelText("Join the challenge")).toBeOnTheScreen();
  });

  it("shows the earned points once it is completed", async () => {
    await openChallenge(
      "Active",
      /First bloom/,
      createChallengeServices([buildEntry({ postId: "post" })])
    );

    expect(await screen.findByLabelText("50 points: done")).toBeOnTheScreen();
  });

  it("takes no post before it starts", async () => {
    await openChallenge("Upcoming", /Cuttings/);

    await pressControl("Join the challenge");

    expect(screen.queryByLabelText("Post your photo")).not.toBeOnTheScreen();
  });

  it("cannot be joined once it has finished", async () => {
    await openChallenge("Finished", /Green corner/);

    expect(await screen.findByText("Entries")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Join the challenge")).not.toBeOnTheScreen();
  });

  it("opens from the tag of a post", async () => {
    const services = createChallengeServices();
    services.backend.communityRemote.data.posts = [
      buildPost({ challengeId: FINISHED.id }),
    ];
    await renderCommunity(services);
    await pressControl("All", "tab");

    await pressControl("Green corner", "link");

    expect(await screen.findByText("Entries")).toBeOnTheScreen();
  });

  it("says that it was deleted", async () => {
    const services = createChallengeServices();
    services.backend.achievementsRemote.fetchChallenge = async () => null;

    await openChallenge("Active", /First bloom/, services);

    expect(
      await screen.findByText("This challenge is no longer available.")
    ).toBeOnTheScreen();
  });
});

describe("the challenge banner", () => {
  async function openTaggedPostForm() {
    const services = await renderCommunity(createChallengeServices());
    await pressControl("Join First bloom");
    await pressControl("Post a photo for First bloom");
    return services;
  }

  it("joins, and then opens a post that is tagged with the challenge", async () => {
    await openTaggedPostForm();

    expect(
      await screen.findByRole("checkbox", { name: /First bloom/ })
    ).toBeChecked();
  });

  it("opens a post form that says when the challenge has ended meanwhile", async () => {
    const { clock } = await openTaggedPostForm();

    clock.setNow(ACTIVE.endsAt);
    await bringAppToForeground();

    expect(
      screen.getByText("The challenge you chose is not running.")
    ).toBeOnTheScreen();
  });

  it("returns with the feed's Retry after an outage", async () => {
    const services = createChallengeServices();
    const { achievementsRemote, communityRemote } = services.backend;
    jest
      .spyOn(achievementsRemote, "fetchOpenChallenges")
      .mockImplementationOnce(rejectAsUnreachable);
    jest
      .spyOn(communityRemote, "fetchPosts")
      .mockImplementationOnce(rejectAsUnreachable);
    await renderCommunity(services);
    expect(screen.queryByText("Challenges")).not.toBeOnTheScreen();

    await pressControl("Retry");

    expect(await screen.findByText("First bloom")).toBeOnTheScreen();
  });

  it("opens the list once every active challenge is completed", async () => {
    await renderCommunity(
      createChallengeServices([buildEntry({ postId: "post" })])
    );

    await pressControl(/earn extra points/);

    expect(await screen.findByText("Completed")).toBeOnTheScreen();
  });
});
