import type { SessionUser } from "@/stores/sessionStore";

export const ACCESS_TOKEN = "test-access-token";
export const ORG_ID = "00000000-0000-4000-8000-000000000001";
export const CURRENT_USER: SessionUser = {
  id: "00000000-0000-4000-8000-000000000002",
  name: "Dana Whitfield",
  email: "dana@example.com",
  locale: "en",
};
