import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CodeRequestResult } from "@/helpers/auth/requestSignInCode";

export type SignInRoutes = {
  Welcome: undefined;
  Email: undefined;
  PrivacyNotice: undefined;
  Code: CodeRequestResult & { email: string; isResend?: boolean };
};

export type SignInScreenProps<Name extends keyof SignInRoutes> =
  NativeStackScreenProps<SignInRoutes, Name>;
