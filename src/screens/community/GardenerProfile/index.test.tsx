import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import { pressControl } from "@/test-utils";
import {
  buildPost,
  createCommunityServices,
  renderAllPosts,
  renderCommunity,
} from "@/test-utils/communityFixtures";

const LEMON_POST = buildPost();

it("counts a new follower", async () => {
  await renderAllPosts({ posts: [LEMON_POST] });
  await pressControl(/^Nour/);

  await pressControl("Follow Nour");

  expect(screen.getByRole("button", { name: /Followers/ })).toHaveTextContent(
    "5Followers"
  );
});

it("explains a follow that the rules deny", async () => {
  const { backend } = await renderAllPosts({ posts: [LEMON_POST] });
  backend.communityRemote.setFollow = () =>
    Promise.reject(new BackendError({ code: "forbidden" }));
  await pressControl(/^Nour/);

  await pressControl("Follow Nour");

  expect(
    screen.getByText("You cannot follow this gardener.")
  ).toBeOnTheScreen();
});

it("lists the followers", async () => {
  await renderAllPosts({ posts: [LEMON_POST], followerIds: ["omar"] });
  await pressControl(/^Nour/);

  await pressControl(/Followers/);

  expect(screen.getByRole("button", { name: "Follow Omar" })).toBeOnTheScreen();
});

it("is no longer followed after a block is lifted", async () => {
  await renderAllPosts({ posts: [LEMON_POST], followedIds: ["nour"] });
  await pressControl(/^Nour/);

  await pressControl("Block Nour");
  await pressControl("Block");
  await pressControl("Unblock Nour");

  expect(screen.getByRole("button", { name: "Follow Nour" })).toBeOnTheScreen();
});

it("shows its owner a hidden post, marked as hidden", async () => {
  await renderCommunity(
    createCommunityServices({
      posts: [buildPost({ userId: "salma", hidden: true })],
    })
  );

  await pressControl("My public profile");

  expect(await screen.findByText(/^Hidden after reports/)).toBeOnTheScreen();
});

it("lets its owner unblock from the list of blocked gardeners", async () => {
  const { backend } = await renderCommunity(
    createCommunityServices({ blockedIds: ["nour"] })
  );
  await pressControl("My public profile");
  await pressControl("Blocked gardeners");

  await pressControl("Unblock Nour");

  expect(backend.communityRemote.data.blockedIds).toEqual([]);
  expect(screen.getByText("You have not blocked anyone")).toBeOnTheScreen();
});

it("removes a follower from the list once they are blocked", async () => {
  await renderCommunity(createCommunityServices({ followerIds: ["omar"] }));
  await pressControl("My public profile");
  await pressControl(/Followers/);
  await pressControl(/^Omar/);

  await pressControl("Block Omar");
  await pressControl("Block");
  await pressControl("Back");

  expect(screen.getByText("No followers yet")).toBeOnTheScreen();
});
