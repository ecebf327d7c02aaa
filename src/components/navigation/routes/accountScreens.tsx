import { AboutScreen } from "@/screens/account/About";
import { CreditsScreen } from "@/screens/account/Credits";
import { DeleteAccountScreen } from "@/screens/account/DeleteAccount";
import { PrivacyNoticeScreen } from "@/screens/account/PrivacyNotice";

import { MainStack } from "../stacks";

export const accountMainScreens = (
  <>
    <MainStack.Screen name="About" component={AboutScreen} />
    <MainStack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    <MainStack.Screen name="Credits" component={CreditsScreen} />
    <MainStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
