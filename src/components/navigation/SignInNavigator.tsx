import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { PrivacyNoticeScreen } from "@/screens/account/PrivacyNotice";
import { CodeScreen } from "@/screens/auth/Code";
import { EmailScreen } from "@/screens/auth/Email";
import type { SignInRoutes } from "@/screens/auth/types";
import { WelcomeScreen } from "@/screens/auth/Welcome";

import { STACK_OPTIONS } from "./screenOptions";

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
