import { RoleGate } from "@/components/staff/RoleGate";
import { BlockedUsersScreen } from "@/screens/community/BlockedUsers";
import { CommunityScreen } from "@/screens/community/Community";
import { FollowListScreen } from "@/screens/community/FollowList";
import { GardenerProfileScreen } from "@/screens/community/GardenerProfile";
import { NewPostScreen } from "@/screens/community/NewPost";
import { PostDetailScreen } from "@/screens/community/PostDetail";
import { PostPhotoViewerScreen } from "@/screens/community/PostPhotoViewer";
import { ModeratorConsoleScreen } from "@/screens/staff/ModeratorConsole";

import { MODAL_OPTIONS } from "../screenOptions";
import { MainStack, TabStack } from "../stacks";

export const communityTabScreens = (
  <>
    <TabStack.Screen name="Community" component={CommunityScreen} />
    <TabStack.Screen name="PostDetail" component={PostDetailScreen} />
    <TabStack.Screen name="GardenerProfile" component={GardenerProfileScreen} />
    <TabStack.Screen name="FollowList" component={FollowListScreen} />
  </>
);

export const communityMainScreens = (
  <>
    <MainStack.Screen
      name="NewPost"
      component={NewPostScreen}
      options={MODAL_OPTIONS}
    />
    <MainStack.Screen
      name="PostPhotoViewer"
      component={PostPhotoViewerScreen}
      options={{ animation: "fade" }}
    />
    <MainStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <MainStack.Group
      screenLayout={({ children }) => (
        <RoleGate requiredRole="moderator">{children}</RoleGate>
      )}
    >
      <MainStack.Screen
        name="ModeratorConsole"
        component={ModeratorConsoleScreen}
      />
    </MainStack.Group>
  </>
);
