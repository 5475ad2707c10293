import type { components } from "./api";

export type Schemas = components["schemas"];
