import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import {
  pressBackInSheet,
  pressControl,
  pullToRefresh,
  runExternalEvent,
  TEST_NOW,
} from "@/test-utils";
import { buildChallenge } from "@/test-utils/achievementsFixtures";
import {
  buildPost,
  createCommunityServices,
  NO_CONNECTION_MESSAGE,
  rejectAsUnreachable,
  renderAllPosts,
  renderCommunity,
} from "@/test-utils/communityFixtures";

const LEMON_POST = buildPost({ likeCount: 4 });
const TOMATO_POST = buildPost({
  userId: "omar",
  caption: "Tomatoes",
  createdAt: 1,
});
const FULL_PAGE = Array.from({ length: 20 }, (_, index) =>
  buildPost({ createdAt: TEST_NOW - index })
);

describe("the feeds", () => {
  it("show only followed gardeners under Following", async () => {
    await renderCommunity(
      createCommunityServices({
        posts: [LEMON_POST, TOMATO_POST],
        followedIds: ["nour"],
      })
    );

    expect(screen.getByText("Three lemons")).toBeOnTheScreen();
    expect(screen.queryByText("Tomatoes")).not.toBeOnTheScreen();
  });

  it("fill an empty Following from a suggested gardener", async () => {
    await renderCommunity(createCommunityServices({ posts: [LEMON_POST] }));
    expect(screen.getByText("Fill your feed with gardens")).toBeOnTheScreen();

    await pressControl("Follow Nour");

    expect(await screen.findByText("Three lemons")).toBeOnTheScreen();
  });

  it("keep the suggestions after the third follow, so it can be undone", async () => {
    await renderCommunity(
      createCommunityServices({
        posts: [LEMON_POST],
        followedIds: ["omar", "hana"],
      })
    );

    await pressControl("Follow Nour");

    expect(
      screen.getByRole("button", { name: "Unfollow Nour" })
    ).toBeOnTheScreen();
  });

  it.each(["Following", "All"])(
    "show a new challenge after a pull to refresh in %s",
    async (tab) => {
      const { backend } = await renderCommunity();
      await pressControl(tab, "tab");
      backend.achievementsRemote.data.challenges = [
        buildChallenge({ titleEn: "First bloom" }),
      ];

      await pullToRefresh();

      expect(screen.getByText("First bloom")).toBeOnTheScreen();
    }
  );

  it("load the next page at the end of the list", async () => {
    await renderAllPosts({ posts: [...FULL_PAGE, TOMATO_POST] });

    await runExternalEvent(
      screen.UNSAFE_getByType(FlashList).props.onEndReached
    );

    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(21);
  });

  it("show a new post after a pull to refresh", async () => {
    const { backend } = await renderAllPosts();
    backend.communityRemote.data.posts = [LEMON_POST];

    await pullToRefresh();

    expect(screen.getByText("Three lemons")).toBeOnTheScreen();
  });

  it("recover from an outage with one Retry", async () => {
    const services = createCommunityServices({
      posts: [LEMON_POST],
      followedIds: ["nour"],
    });
    const spies = ["fetchFollowIds", "fetchBlockedIds", "fetchPosts"].map(
      (method) =>
        jest
          .spyOn(services.backend.communityRemote, method)
          .mockImplementation(rejectAsUnreachable)
    );
    await renderCommunity(services);
    spies.forEach((spy) => spy.mockRestore());

    await pressControl("Retry");

    expect(await screen.findByText("Three lemons")).toBeOnTheScreen();
  });

  it("keep their posts offline, with a notice", async () => {
    const { network } = await renderAllPosts({ posts: [LEMON_POST] });

    await runExternalEvent(() => network.setValue(false));

    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
    expect(screen.getByText("Three lemons")).toBeOnTheScreen();
  });

  it("skip a page of a blocked gardener's posts", async () => {
    await renderAllPosts({
      posts: [...FULL_PAGE, TOMATO_POST],
      blockedIds: ["nour"],
    });

    expect(await screen.findByText("Tomatoes")).toBeOnTheScreen();
  });
});

describe("a post card", () => {
  it("shows a like before the server answers", async () => {
    const { backend } = await renderAllPosts({ posts: [LEMON_POST] });
    backend.communityRemote.setLike = () => new Promise(() => {});

    await pressControl("Like, 4 likes", "checkbox");

    expect(
      screen.getByRole("checkbox", { name: "Like, 5 likes" })
    ).toBeChecked();
  });

  it("rolls back a like that fails, and says why", async () => {
    const { backend } = await renderAllPosts({ posts: [LEMON_POST] });
    backend.communityRemote.setLike = rejectAsUnreachable;

    await pressControl("Like, 4 likes", "checkbox");

    expect(
      screen.getByRole("checkbox", { name: "Like, 4 likes" })
    ).not.toBeChecked();
    expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
  });

  it("removes an earlier like", async () => {
    const { backend } = await renderAllPosts({
      posts: [LEMON_POST],
      likedPostIds: [LEMON_POST.id],
    });

    await pressControl("Like, 4 likes", "checkbox");

    expect(backend.communityRemote.data.likedPostIds).toEqual([]);
  });

  it("lays out an Arabic caption from the right in the English app", async () => {
    await renderAllPosts({ posts: [buildPost({ caption: "ليمون" })] });

    expect(screen.getByText("ليمون")).toHaveStyle({
      writingDirection: "rtl",
      textAlign: "right",
    });
  });

  it("opens the viewer at the photo that was swiped to", async () => {
    await renderAllPosts({
      posts: [buildPost({ photos: ["first", "second"] })],
    });
    await runExternalEvent(() =>
      fireGestureHandler(getByGestureTestId("pager-swipe"), [
        { translationX: -600, velocityX: 0 },
      ])
    );

    await pressControl("Photo 2 of 2");

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  it("sends a report with the chosen reason", async () => {
    const { backend } = await renderAllPosts({ posts: [LEMON_POST] });
    backend.callables.createReport = jest.fn(() => null);

    await pressControl("Options for the post by Nour");
    await pressControl("Report post");
    await pressControl("Spam or advertising", "radio");
    await pressControl("Send report");

    expect(backend.callables.createReport).toHaveBeenCalledWith({
      target: { type: "post", postId: LEMON_POST.id },
      reason: "spam",
    });
  });

  it("returns from the report form to the menu on Android's back button", async () => {
    await renderAllPosts({ posts: [LEMON_POST] });
    await pressControl("Options for the post by Nour");
    await pressControl("Report post");

    await pressBackInSheet();

    expect(
      screen.getByRole("button", { name: "Block Nour" })
    ).toBeOnTheScreen();
  });

  it("disappears when it is deleted, although the refetch fails", async () => {
    const { backend } = await renderAllPosts({
      posts: [buildPost({ userId: "salma" })],
    });
    backend.callables.deletePost = () => null;
    backend.communityRemote.fetchPosts = rejectAsUnreachable;

    await pressControl("Options for the post by Salma");
    await pressControl("Delete post");
    await pressControl("Delete");

    expect(screen.queryByText("Three lemons")).not.toBeOnTheScreen();
  });

  it("disappears when its author is blocked", async () => {
    await renderAllPosts({ posts: [LEMON_POST] });

    await pressControl("Options for the post by Nour");
    await pressControl("Block Nour");
    await pressControl("Block");

    expect(screen.queryByText("Three lemons")).not.toBeOnTheScreen();
  });
});
