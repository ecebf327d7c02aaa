import { RoleGate } from "@/components/staff/RoleGate";
import { AchievementsScreen } from "@/screens/achievements/Achievements";
import { ChallengeDetailScreen } from "@/screens/achievements/ChallengeDetail";
import { ChallengesScreen } from "@/screens/achievements/Challenges";
import { LeaderboardScreen } from "@/screens/achievements/Leaderboard";
import { ChallengeEditorScreen } from "@/screens/staff/ChallengeEditor";
import { ChallengeManagerScreen } from "@/screens/staff/ChallengeManager";

import { MODAL_OPTIONS } from "../screenOptions";
import { MainStack, TabStack } from "../stacks";

export const achievementsTabScreens = (
  <>
    <TabStack.Screen name="Achievements" component={AchievementsScreen} />
    <TabStack.Screen name="Leaderboard" component={LeaderboardScreen} />
    <TabStack.Screen name="Challenges" component={ChallengesScreen} />
    <TabStack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />
  </>
);

export const achievementsMainScreens = (
  <MainStack.Group
    screenLayout={({ children }) => (
      <RoleGate requiredRole="moderator">{children}</RoleGate>
    )}
  >
    <MainStack.Screen
      name="ChallengeManager"
      component={ChallengeManagerScreen}
    />
    <MainStack.Screen
      name="ChallengeEditor"
      component={ChallengeEditorScreen}
      options={MODAL_OPTIONS}
    />
  </MainStack.Group>
);
