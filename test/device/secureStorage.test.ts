import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, type SecureStoreOptions } from "expo-secure-store";

import { secureStorage } from "@/device/secureStorage";

const mockKeychain = new Map<string, { value: string } & SecureStoreOptions>();

jest.mock("expo-secure-store", () => ({
  ...jest.requireActual("expo-secure-store"),
  getItemAsync: async (key: string) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key: string, value: string, options?: SecureStoreOptions) =>
    mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await secureStorage.setItem("session", "token");
});

test("a stored value is read back", async () => {
  expect(await secureStorage.getItem("session")).toBe("token");
});

test("a removed value leaves the keychain", async () => {
  await secureStorage.removeItem("session");

  expect(mockKeychain.size).toBe(0);
});

test("a stored value cannot be restored to another device from a backup", () => {
  expect(mockKeychain.get("session")?.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});
