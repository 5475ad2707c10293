import { findCatalogProblems } from "../../dev/scripts/locales/catalogProblems";
import { findLiteralTexts, findUnusedKeys, parseSource } from "../../dev/scripts/locales/sourceProblems";

describe("catalogs", () => {
  const GREETING = { home: { greeting: "Hello, {{name}}" } };
  const DAYS = { days_one: "{{count}} day", days_other: "{{count}} days" };

  test("a complete catalog has no problem", () => {
    expect(findCatalogProblems({ home: { greeting: "Hallo, {{name}}" } }, GREETING, "de")).toEqual([]);
  });

  test.each([
    [{}, "home.greeting: missing key"],
    [{ greeting: " " }, "home.greeting: missing key"],
    [{ greeting: "Hallo, {{name}}", farewell: "Tschüss" }, "home.farewell: unexpected key"],
    [{ greeting: "Hallo" }, "home.greeting: placeholders are [], expected [{{name}}]"],
    [{ greeting: "Hallo, {{Name}}" }, "home.greeting: placeholders are [{{Name}}], expected [{{name}}]"],
    [{ greeting: "Hallo, {{name}" }, "home.greeting: placeholders are [{ }], expected [{{name}}]"],
  ])("%j is reported as %s", (home, expected) => {
    expect(findCatalogProblems({ home }, GREETING, "de")).toEqual([expected]);
  });

  test("each plural form of the language is required", () => {
    expect(findCatalogProblems(DAYS, DAYS, "ar")).toEqual(
      ["zero", "two", "few", "many"].map((category) => `days_${category}: missing plural form`),
    );
  });

  test("a plural form that the language lacks is reported", () => {
    expect(findCatalogProblems(DAYS, DAYS, "ja")).toEqual(["days_one: unexpected key"]);
  });

  test("a form for exactly one count may omit the count", () => {
    expect(findCatalogProblems({ ...DAYS, days_one: "ein Tag" }, DAYS, "de")).toEqual([]);
  });

  test("the French singular, which includes zero, needs the count", () => {
    expect(findCatalogProblems({ ...DAYS, days_many: "{{count}} de jours", days_one: "un jour" }, DAYS, "fr")).toEqual([
      "days_one: placeholders are [], expected [{{count}}]",
    ]);
  });
});

describe("literal text", () => {
  test.each([
    "<AppText>Save</AppText>",
    '<AppText>{isNew && "保存"}</AppText>',
    '<Button label="save" />',
    '<View aria-label={isOpen ? t("common.close") : "open"} />',
    "<View accessibilityHint={`${count} days`} />",
    '<Row value="Not set" />',
    'showToast({ title: error ?? "saved" })',
  ])("is found in %s", (code) => {
    expect(findLiteralTexts(parseSource("Screen.tsx", code))).toEqual([expect.stringContaining("Screen.tsx:1: ")]);
  });

  test.each([
    '<Button label={t("common.retry")} variant="outline" enterKeyHint="done" />',
    "<AppText>{`${count}+`}</AppText>",
    'const EMPTY_STATE = { title: "findings.empty.title" }',
    'throw new Error("Unknown state")',
  ])("is not found in %s", (code) => {
    expect(findLiteralTexts(parseSource("Screen.tsx", code))).toEqual([]);
  });
});

describe("unused keys", () => {
  test("a key that only a comment mentions is unused", () => {
    const source = parseSource("Screen.tsx", 't("home.title"); // "home.subtitle"');

    expect(findUnusedKeys(["home.title", "home.subtitle"], [source], "")).toEqual(["home.subtitle"]);
  });

  test("an error's text is used only if its code exists", () => {
    expect(findUnusedKeys(["errors.expired", "errors.removed"], [], 'code = "expired"')).toEqual(["errors.removed"]);
  });
});
