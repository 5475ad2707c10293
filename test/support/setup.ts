import AsyncStorage from "@react-native-async-storage/async-storage";

import { i18n } from "@/locales/i18n";
import { apiClient } from "@/services/apiClient";
import { queryClient } from "@/services/queryClient";

import { fakeServer } from "../fakeServer/fakeServer";
import { listUnnamedControls } from "./accessibleNames";
import { setDeviceLanguages } from "./localizationMock";
import { resetStores } from "./zustandMock";

declare global {
  namespace jest {
    /** expo-router/testing-library registers these matchers without their types. */
    interface Matchers<R> {
      toHavePathname(pathname: string): R;
      toHavePathnameWithParams(pathname: string): R;
    }
  }
}

jest.mock("zustand", () => jest.requireActual("./zustandMock").zustandMock);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock("socket.io-client", () => jest.requireActual("./fakeSocket"));
jest.mock("expo-localization", () => jest.requireActual("./localizationMock"));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// FlashList's own jestSetup makes the component undefined in version 2.0.2, so only its measurements are replaced.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

apiClient.defaults.adapter = fakeServer.handleRequest;
// Tables of test cases are built before the first beforeEach.
void i18n.changeLanguage("en");

beforeEach(async () => {
  jest.clearAllMocks();
  resetStores();
  fakeServer.resetState();
  setDeviceLanguages("en-US");
  await i18n.changeLanguage("en");
  await AsyncStorage.clear();
});

afterEach(() => {
  const unnamedControls = listUnnamedControls();
  queryClient.clear();
  jest.clearAllTimers();
  expect(fakeServer.handlerErrors).toEqual([]);
  expect({ unnamedControls }).toEqual({ unnamedControls: [] });
});
