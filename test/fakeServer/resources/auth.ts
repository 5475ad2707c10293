import type { Schemas } from "@/types/schemas";

import { ACCESS_TOKEN, CURRENT_USER } from "../../support/identity";
import { defineRoute, FakeApiError } from "../route";

export const PASSWORD = "correct horse battery";
export const EMAILED_CODE = "482915";
export const SIGN_UP_ID = "00000000-0000-4000-8000-000000000010";
export const SIGN_OUT_TOKEN = "sign-out-token";
export const NEW_USER_EMAIL = "noor@example.com";

export const SESSION: Schemas["Session"] = {
  accessToken: ACCESS_TOKEN,
  signOutToken: SIGN_OUT_TOKEN,
  shouldConfirmDevice: false,
  user: { ...CURRENT_USER, emailVerified: true, locale: "en", createdAt: "2027-01-01T09:00:00Z" },
};

const PENDING_SIGN_UP: Schemas["PendingSignUp"] = {
  signUpId: SIGN_UP_ID,
  email: NEW_USER_EMAIL,
  codeExpiresAt: "2027-01-01T09:10:00Z",
  resendInSeconds: 60,
};

export const routes = [
  defineRoute("post", "/auth/login", ({ body }) => {
    if (body.email !== CURRENT_USER.email || body.password !== PASSWORD) {
      throw new FakeApiError(401, "invalid_credentials");
    }
    return SESSION;
  }),
  defineRoute("post", "/auth/signup", ({ body }) => {
    if (body.email === CURRENT_USER.email) throw new FakeApiError(409, "email_already_used");
    return PENDING_SIGN_UP;
  }),
  defineRoute("post", "/auth/resend", () => PENDING_SIGN_UP),
  defineRoute("post", "/auth/verify", ({ body }) => {
    if (body.code !== EMAILED_CODE) throw new FakeApiError(422, "code_incorrect", { attemptsLeft: 4 });
    return SESSION;
  }),
  defineRoute("post", "/auth/logout", () => undefined),
  defineRoute("post", "/me/device-confirmation", () => ({ ...PENDING_SIGN_UP, email: CURRENT_USER.email })),
  defineRoute("post", "/me/device-confirmation/confirm", ({ body }) => {
    if (body.code !== EMAILED_CODE) throw new FakeApiError(422, "code_incorrect", { attemptsLeft: 4 });
    return undefined;
  }),
];
