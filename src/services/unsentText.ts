import AsyncStorage from "@react-native-async-storage/async-storage";

const buildKeyPrefix = (userId: string): string => `unsent-text:${userId}:`;

/** Reads the text that userId left in the assistant's composer in orgId. */
export async function readUnsentText(userId: string, orgId: string): Promise<string> {
  return (await AsyncStorage.getItem(buildKeyPrefix(userId) + orgId)) ?? "";
}

export function storeUnsentText(userId: string, orgId: string, text: string): Promise<void> {
  const key = buildKeyPrefix(userId) + orgId;
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}

export async function deleteUnsentTexts(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(buildKeyPrefix(userId))));
}
