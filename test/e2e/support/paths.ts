import { resolve } from "node:path";

export const ROOT_DIRECTORY = resolve(__dirname, "../../..");
