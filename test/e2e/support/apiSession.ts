import { readFileSync } from "node:fs";
import { join } from "node:path";

import axios, { type AxiosInstance } from "axios";

import { getEnvironment } from "./environment";
import { ROOT_DIRECTORY } from "./paths";
import { recordRequest } from "./serverState";

export type Role = "owner" | "admin" | "approver" | "applier" | "member";

interface Login {
  role: Role;
  email: string;
  password: string;
}

/** A signed-in device session. api is an axios client that sends its token and throws on an error status. */
export interface ApiSession {
  accessToken: string;
  user: { id: string; email: string };
  orgId: string;
  api: AxiosInstance;
}

export function getLogin(role: Role): Login {
  const logins: Login[] = JSON.parse(readFileSync(join(ROOT_DIRECTORY, "dev/logins.json"), "utf8"));
  const login = logins.find((candidate) => candidate.role === role);
  if (!login) throw new Error(`dev/logins.json has no login with role=${role}`);
  return login;
}

export function createHttpClient(baseURL: string): AxiosInstance {
  const client = axios.create({ baseURL, proxy: false, paramsSerializer: { indexes: null } });
  client.interceptors.request.use((request) => {
    // A sign-in only adds a device session. The scenes that list sessions reset the server themselves.
    if (request.url !== "/auth/login") recordRequest(request.method ?? "get");
    return request;
  });
  return client;
}

/** Starts a new device session for the seeded user with role. */
export async function signIn(role: Role, deviceName = "iPhone 16"): Promise<ApiSession> {
  const { email, password } = getLogin(role);
  const api = createHttpClient(getEnvironment().apiUrl);
  const { accessToken, user } = (await api.post("/auth/login", { email, password, deviceName, platform: "ios" })).data;
  api.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  const [organization] = (await api.get("/orgs")).data.items;
  return { accessToken, user, orgId: organization.id, api };
}
