import { defineRoute } from "../route";

export const routes = [defineRoute("get", "/health", () => ({ status: "ok" }))];
