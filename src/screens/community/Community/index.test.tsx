import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  pressControl,
  pullToRefresh,
  runExternalEvent,
  TEST_NOW,
} from "@/test-utils";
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

  it("read on past a page of a blocked gardener's posts", async () => {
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

  it("disappears when its author is blocked", async () => {
    await renderAllPosts({ posts: [LEMON_POST] });

    await pressControl("Options for the post by Nour");
    await pressControl("Block Nour");
    await pressControl("Block");

    expect(screen.queryByText("Three lemons")).not.toBeOnTheScreen();
  });
});

describe("a gardener's profile", () => {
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

    expect(
      screen.getByRole("button", { name: "Follow Omar" })
    ).toBeOnTheScreen();
  });

  it("is no longer followed after a block is lifted", async () => {
    await renderAllPosts({ posts: [LEMON_POST], followedIds: ["nour"] });
    await pressControl(/^Nour/);

    await pressControl("Block Nour");
    await pressControl("Block");
    await pressControl("Unblock Nour");

    expect(
      screen.getByRole("button", { name: "Follow Nour" })
    ).toBeOnTheScreen();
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
});
