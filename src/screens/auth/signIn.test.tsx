import { screen } from "@testing-library/react-native";

import { BackendError } from "@/helpers/errors/BackendError";
import {
  createTestServices,
  fillField,
  launchApp,
  pressControl,
  runExternalEvent,
  TEST_ACCOUNT,
  TEST_NOW,
} from "@/test-utils";

const CODE_LABEL = "Sign-in code";

async function openWelcomeScreen() {
  const services = createTestServices();
  const callables = {
    requestCode: jest.fn().mockResolvedValue({ resendAfterSeconds: 60 }),
    verifyCode: jest.fn().mockResolvedValue({ token: TEST_ACCOUNT.uid }),
  };
  Object.assign(services.backend.callables, callables);
  await launchApp(services);
  return { ...services, ...callables };
}

async function openEmailScreen() {
  const context = await openWelcomeScreen();
  await pressControl("Continue with e-mail");
  return context;
}

async function submitAddress(email = TEST_ACCOUNT.email) {
  await fillField("E-mail address", email);
  await pressControl("Send code");
}

async function openCodeScreen() {
  const context = await openEmailScreen();
  await submitAddress();
  return context;
}

describe("Welcome", () => {
  it("switches to Arabic, right to left", async () => {
    const { layoutDirection } = await openWelcomeScreen();

    await pressControl("العربية");

    expect(screen.getByText("اعرف دائمًا متى تسقي")).toBeOnTheScreen();
    expect(layoutDirection.getDirection()).toBe("rtl");
  });
});

describe("E-mail", () => {
  it("opens the privacy notice before an account exists", async () => {
    await openEmailScreen();

    await pressControl("Privacy notice");

    expect(screen.getByText(/no ads, no analytics/)).toBeOnTheScreen();
  });

  it("requests a code for the normalized address", async () => {
    const { requestCode } = await openEmailScreen();

    await submitAddress(" \u200fSalma@Example.COM ");

    expect(requestCode).toHaveBeenCalledWith({
      email: "salma@example.com",
      language: "en",
    });
  });

  it("refuses an invalid address without a request", async () => {
    const { requestCode } = await openEmailScreen();

    await submitAddress("salma@");

    expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
    expect(requestCode).not.toHaveBeenCalled();
  });

  it("shows progress during the request", async () => {
    const { requestCode } = await openEmailScreen();
    requestCode.mockReturnValue(new Promise(() => {}));

    await submitAddress();

    expect(screen.getByRole("button", { name: "Send code" })).toBeBusy();
  });

  it("keeps the address after a timeout", async () => {
    const { requestCode } = await openEmailScreen();
    requestCode.mockRejectedValue(new BackendError({ code: "timeout" }));

    await submitAddress();

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it("says that signing in needs a connection", async () => {
    const { network } = await openEmailScreen();

    await runExternalEvent(() => network.setValue(false));

    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });

  it("accepts the earlier code when the same address is entered again too soon", async () => {
    const { backend, requestCode } = await openCodeScreen();
    requestCode.mockRejectedValue(
      new BackendError({ code: "rateLimited", retryAfterSeconds: 50 })
    );
    await pressControl("Change address");

    await pressControl("Send code");
    expect(screen.getByText("New code in 50 seconds")).toBeOnTheScreen();
    await fillField(CODE_LABEL, "123456");

    expect(backend.account.getValue()).toEqual(TEST_ACCOUNT);
  });
});

describe("Code", () => {
  it("submits a pasted code by itself", async () => {
    const { verifyCode } = await openCodeScreen();

    await fillField(CODE_LABEL, "١٢٣ ٤٥٦");

    expect(verifyCode).toHaveBeenCalledWith({
      email: TEST_ACCOUNT.email,
      code: "123456",
    });
    expect(await screen.findByText("Hello, I’m Rayhan")).toBeOnTheScreen();
  });

  it("offers one-time-code autofill", async () => {
    await openCodeScreen();

    expect(screen.getByLabelText(CODE_LABEL)).toHaveProp(
      "autoComplete",
      "one-time-code"
    );
  });

  it("spends no attempt on an incomplete code", async () => {
    const { verifyCode } = await openCodeScreen();

    await fillField(CODE_LABEL, "12345");

    expect(verifyCode).not.toHaveBeenCalled();
  });

  it("ignores edits while the code is being checked", async () => {
    const { verifyCode } = await openCodeScreen();
    verifyCode.mockReturnValue(new Promise(() => {}));
    await fillField(CODE_LABEL, "123456");

    await fillField(CODE_LABEL, "654321");

    expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("123456");
  });

  it.each([
    [{ code: "codeWrong", remainingAttempts: 4 }, /4 tries left/],
    [{ code: "codeExpired" }, /has expired/],
    [{ code: "codeLocked" }, /Too many wrong tries/],
  ] as const)("explains %o and clears the field", async (details, message) => {
    const { verifyCode } = await openCodeScreen();
    verifyCode.mockRejectedValue(new BackendError(details));

    await fillField(CODE_LABEL, "123456");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  });

  it("retries the same code after a timeout", async () => {
    const { backend, verifyCode } = await openCodeScreen();
    verifyCode.mockRejectedValueOnce(new BackendError({ code: "timeout" }));
    await fillField(CODE_LABEL, "123456");
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    await pressControl("Sign in");

    expect(backend.account.getValue()).toEqual(TEST_ACCOUNT);
  });

  it("retries a failed sign-in without verifying the used code again", async () => {
    const { backend, verifyCode } = await openCodeScreen();
    jest
      .spyOn(backend.auth, "signIn")
      .mockRejectedValueOnce(new BackendError({ code: "unreachable" }));
    await fillField(CODE_LABEL, "123456");

    await pressControl("Sign in");

    expect(verifyCode).toHaveBeenCalledTimes(1);
    expect(backend.account.getValue()).toEqual(TEST_ACCOUNT);
  });

  it("counts time in the background toward the resend delay", async () => {
    const { clock } = await openCodeScreen();

    clock.setNow(TEST_NOW + 45_000);

    expect(await screen.findByText("New code in 15 seconds")).toBeOnTheScreen();
  });

  it("restarts the countdown after a resend", async () => {
    const { clock } = await openCodeScreen();
    clock.setNow(TEST_NOW + 90_000);

    await pressControl("Send a new code");

    expect(screen.getByText(/^A new code is on its way/)).toBeOnTheScreen();
    expect(screen.getByText("New code in 60 seconds")).toBeOnTheScreen();
  });
});
