import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "expo-router/testing-library";

import de from "@/locales/de.json";
import fr from "@/locales/fr.json";
import { i18n } from "@/locales/i18n";
import ja from "@/locales/ja.json";
import { LANGUAGE_STORAGE_KEY } from "@/stores/languageStore";

import { fakeServer } from "../fakeServer/fakeServer";
import { userState } from "../fakeServer/resources/user";
import { pressButton } from "../support/interactions";
import { setDeviceLanguages } from "../support/localizationMock";
import { advanceTime, renderApp, restartApp, setAirplaneMode } from "../support/renderApp";

async function pickLanguage(name: RegExp) {
  await pressButton(new RegExp(`^${i18n.t("language.title")}`));
  fireEvent.press(await screen.findByRole("radio", { name }));
  await advanceTime(10);
}

const findHeading = (name: string) => screen.findByRole("heading", { name });

test("the app starts in the device's language", async () => {
  setDeviceLanguages("de-AT");
  await renderApp("/settings");

  expect(await findHeading(de.settings.title)).toBeOnTheScreen();
});

test("the app follows a change of the device's language", async () => {
  await renderApp("/settings");
  await act(async () => setDeviceLanguages("ja-JP"));

  expect(await findHeading(ja.settings.title)).toBeOnTheScreen();
});

test("the picker names each language in itself", async () => {
  await renderApp("/settings");
  await pressButton(/^Language/);

  expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Same as phone, English",
    "English",
    "Español",
    "Português (Brasil)",
    "Français",
    "Deutsch",
    "Italiano",
    "日本語",
    "简体中文",
    "Bahasa Indonesia",
    "Tiếng Việt",
    "ไทย",
    "العربية, Restarts the app",
  ]);
});

test("a picked language takes effect at once", async () => {
  await renderApp("/settings");
  await pickLanguage(/Deutsch/);

  expect(await findHeading(de.settings.title)).toBeOnTheScreen();
});

test("a picked language overrides the device's after a restart", async () => {
  await renderApp("/settings");
  await pickLanguage(/Deutsch/);
  await act(() => i18n.changeLanguage("en"));
  await restartApp("/settings");

  expect(await findHeading(de.settings.title)).toBeOnTheScreen();
});

test("the first option returns to the device's language", async () => {
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, "de");
  await renderApp("/settings");
  await pickLanguage(/, English$/);

  expect(await findHeading("Settings")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY)).toBeNull();
});

test("a stored language that the app no longer has is ignored", async () => {
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, "ko");
  await renderApp("/settings");

  expect(await findHeading("Settings")).toBeOnTheScreen();
});

test("Arabic requests the right-to-left layout", async () => {
  const { services } = await renderApp("/settings");
  await pickLanguage(/العربية/);

  expect(services.setLayoutDirection.mock.calls).toEqual([["ltr"], ["rtl"]]);
});

describe("a language picked before sign-in", () => {
  beforeEach(async () => {
    await renderApp("/sign-in", { isSignedIn: false });
    await pickLanguage(/Français/);
  });

  test("takes effect", async () => {
    expect(await findHeading(fr.auth.signIn.title)).toBeOnTheScreen();
  });

  test("is not sent to the server", async () => {
    await findHeading(fr.auth.signIn.title);

    expect(fakeServer.getRequests("patch", "/me")).toEqual([]);
  });
});

test("a picked language is saved in the profile once", async () => {
  await renderApp("/settings");
  await pickLanguage(/Português/);
  await advanceTime(1000);

  expect(fakeServer.getRequests("patch", "/me").map(({ body }) => body)).toEqual([{ locale: "pt-BR" }]);
});

test("a language picked offline is saved after reconnection", async () => {
  await renderApp("/settings");
  await setAirplaneMode(true);
  await pickLanguage(/Italiano/);
  await setAirplaneMode(false);
  await advanceTime(5000);

  expect(userState.profile.locale).toBe("it");
});
