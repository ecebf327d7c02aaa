import { type ReactNode, useEffect, useState } from "react";

import { AppText, Button, ChipGroup, Field } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import {
  DEFAULT_USER_SETTINGS,
  writeUserSettings,
} from "@/helpers/settings/userSettings";

import { TEST_LOGINS, type TestLogin } from "../testLogins";

import type { DevSectionProps } from "./types";

export function LoginSection({
  callDevFunction,
  runCommand,
}: DevSectionProps): ReactNode {
  const { backend, createUuid } = useServices();
  const [lastCodeText, setLastCodeText] = useState("…");

  useEffect(() => {
    callDevFunction("devGetLastCode", {}).then(
      (sentCode) =>
        setLastCodeText(
          sentCode ? `${sentCode.email}: ${sentCode.code}` : "None yet"
        ),
      (error) => setLastCodeText(String(error))
    );
  }, [callDevFunction]);

  async function signInAs(email: string): Promise<void> {
    const { token } = await callDevFunction("devCreateLoginToken", { email });
    await backend.auth.signIn(token);
  }

  async function signInPastOnboarding({
    uid,
    email,
  }: TestLogin): Promise<void> {
    await writeUserSettings(uid, {
      ...DEFAULT_USER_SETTINGS,
      onboardingStep: "done",
    });
    await signInAs(email);
  }

  return (
    <>
      <Field label="Last e-mailed code">
        <AppText selectable variant="bodySmall">
          {lastCodeText}
        </AppText>
      </Field>
      <Field label="Sign in as">
        <ChipGroup>
          <Button
            variant="secondary"
            size="compact"
            label="New gardener"
            onPress={() =>
              runCommand(() =>
                signInAs(`${createUuid().slice(0, 8)}@gharsa.test`)
              )
            }
          />
          {TEST_LOGINS.map((login) => (
            <Button
              key={login.uid}
              variant="secondary"
              size="compact"
              label={login.label}
              onPress={() => runCommand(() => signInPastOnboarding(login))}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
