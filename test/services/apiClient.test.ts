import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { apiClient } from "@/services/apiClient";
import { ApiError, getErrorMessage } from "@/services/apiError";
import { startSession, useSessionStore } from "@/stores/sessionStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { SESSION } from "../fakeServer/resources/auth";
import { FakeApiError } from "../fakeServer/route";
import { ACCESS_TOKEN } from "../support/identity";

const signIn = (accessToken = ACCESS_TOKEN) => startSession({ ...SESSION, accessToken });

describe("requests", () => {
  test("carry the session token", async () => {
    signIn();
    await apiClient.get("/health");
    expect(fakeServer.requests[0].authorization).toBe(`Bearer ${ACCESS_TOKEN}`);
  });

  test("carry no Authorization header when signed out", async () => {
    await apiClient.get("/health");
    expect(fakeServer.requests[0].authorization).toBeNull();
  });

  test("time out after 15 seconds", async () => {
    expect((await apiClient.get("/health")).config.timeout).toBe(15_000);
  });

  test("repeat the key of an array parameter", () => {
    expect(apiClient.getUri({ url: "/campaigns", params: { id: ["a", "b"] } })).toBe("/campaigns?id=a&id=b");
  });
});

describe("failures", () => {
  test("an error body becomes an ApiError", async () => {
    fakeServer.failRoute("get", "/health", new FakeApiError(409, "writes_stopped", { orgId: "1" }));
    await expect(apiClient.get("/health")).rejects.toMatchObject({
      name: "ApiError",
      status: 409,
      code: "writes_stopped",
      details: { orgId: "1" },
    });
  });

  test.each(["timeout", "network_error"] as const)("a %s becomes an ApiError without a status", async (code) => {
    fakeServer.failRoute("get", "/health", code);
    await expect(apiClient.get("/health")).rejects.toMatchObject({ code, status: null });
  });

  test("a proxy's 502 page counts as a network error", async () => {
    const adapter = async (config: InternalAxiosRequestConfig) => {
      const response = { config, status: 502, statusText: "", headers: {}, data: "<h1>Bad Gateway</h1>" };
      throw new AxiosError("Bad Gateway", AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    };
    await expect(apiClient.get("/health", { adapter })).rejects.toMatchObject({ code: "network_error" });
  });

  test("a database outage on the server counts as a network error", async () => {
    fakeServer.failRoute("get", "/health", new FakeApiError(503, "service_unavailable"));
    await expect(apiClient.get("/health")).rejects.toMatchObject({ code: "network_error" });
  });

  test("a 401 ends the session", async () => {
    signIn();
    fakeServer.failRoute("get", "/health", new FakeApiError(401, "token_revoked"));
    await expect(apiClient.get("/health")).rejects.toMatchObject({ status: 401 });
    expect(useSessionStore.getState().accessToken).toBeNull();
  });

  test("a 401 for a previous token keeps the current session", async () => {
    signIn("previous-token");
    fakeServer.overrideRoute({
      method: "get",
      pathTemplate: "/health",
      handle() {
        signIn("current-token");
        throw new FakeApiError(401, "token_revoked");
      },
    });
    await expect(apiClient.get("/health")).rejects.toMatchObject({ status: 401 });
    expect(useSessionStore.getState().accessToken).toBe("current-token");
  });
});

describe("getErrorMessage", () => {
  const GENERIC_MESSAGE = "Something went wrong. Please try again.";

  test("translates a known code", () => {
    const error = new ApiError({ code: "timeout", message: "timeout of 15000ms exceeded" }, null);
    expect(getErrorMessage(error)).toBe("Countersign took too long to answer. Please try again.");
  });

  test("shows neither the code nor the server's message for an unknown code", () => {
    expect(getErrorMessage(new ApiError({ code: "future_code", message: "row_id=7" }, 409))).toBe(GENERIC_MESSAGE);
  });

  test("hides the message of any other exception", () => {
    expect(getErrorMessage(new TypeError("undefined is not a function"))).toBe(GENERIC_MESSAGE);
  });
});
