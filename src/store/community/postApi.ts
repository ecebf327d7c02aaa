import { fetchPostPage } from "@/helpers/community/fetchPostPage";
import { joinAuthors, joinPostDetails } from "@/helpers/community/joinDetails";
import type {
  FeedPost,
  PostFilter,
  TimeCursor,
  WithAuthor,
} from "@/helpers/community/types";
import type { PostComment } from "@gharsa/domain";

import { createPagingOptions, createQueryFunction } from "../api";

import { COMMUNITY_PAGE_SIZE, communityApi } from "./communityApi";

export const postApi = communityApi.injectEndpoints({
  endpoints: (builder) => ({
    getPosts: builder.infiniteQuery<FeedPost[], PostFilter, TimeCursor | null>({
      queryFn: createQueryFunction(
        async ({ queryArg, pageParam }, { account, services }) => {
          const remote = services.backend.communityRemote;
          const posts = await fetchPostPage(remote, queryArg, {
            cursor: pageParam,
            pageSize: COMMUNITY_PAGE_SIZE,
          });
          return joinPostDetails(remote, account.uid, posts);
        }
      ),
      infiniteQueryOptions: createPagingOptions(COMMUNITY_PAGE_SIZE),
      providesTags: ["Posts"],
    }),
    getPost: builder.query<FeedPost | null, string>({
      queryFn: createQueryFunction(async (postId, { account, services }) => {
        const remote = services.backend.communityRemote;
        const post = await remote.fetchPost(postId);
        const [feedPost] = await joinPostDetails(
          remote,
          account.uid,
          post ? [post] : []
        );
        return feedPost ?? null;
      }),
      providesTags: ["Posts"],
    }),
    getComments: builder.infiniteQuery<
      WithAuthor<PostComment>[],
      string,
      TimeCursor | null
    >({
      queryFn: createQueryFunction(
        async ({ queryArg: postId, pageParam }, { account, services }) => {
          const remote = services.backend.communityRemote;
          const comments = await remote.fetchComments(postId, account.uid, {
            cursor: pageParam,
            pageSize: COMMUNITY_PAGE_SIZE,
          });
          return joinAuthors(remote, comments);
        }
      ),
      infiniteQueryOptions: createPagingOptions(COMMUNITY_PAGE_SIZE),
      providesTags: (_pages, _error, id) => [{ type: "Comments", id }],
    }),
  }),
});

export const {
  useGetCommentsInfiniteQuery,
  useGetPostQuery,
  useGetPostsInfiniteQuery,
} = postApi;
