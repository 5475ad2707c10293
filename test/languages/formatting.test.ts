import { i18n } from "@/locales/i18n";
import { LANGUAGE_CODES } from "@/locales/languages";
import { formatCountdown, formatDate, formatTimeAgo } from "@/utils/dates";
import { formatBudget, formatCompactMoney, formatSignedBudget } from "@/utils/money";
import { formatCompactNumber, formatPercent } from "@/utils/numbers";
import { parseAmount } from "@/utils/parseAmount";
import { formatList } from "@/utils/text";

const EUR = { currency: "EUR", currencyOffset: 100 };

/** Removes the invisible direction marks, and replaces no-break spaces with spaces. */
const getVisibleText = (text: string) => text.replace(/[\u200f\u2068\u2069]/g, "").replace(/\s/g, " ");

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

describe.each([
  ["en", "€12,345.50", "12.5%", ["12.3K", "250M"], "Mar 5, 2026", "5 minutes ago"],
  ["es", "12.345,50 €", "12,5 %", ["12,3 mil", "250 M"], "5 mar 2026", "hace 5 minutos"],
  ["pt-BR", "€ 12.345,50", "12,5%", ["12,3 mil", "250 mi"], "5 de mar de 2026", "há 5 minutos"],
  ["fr", "12 345,50 €", "12,5 %", ["12,3 k", "250 M"], "5 mars 2026", "il y a 5 minutes"],
  ["de", "12.345,50 €", "12,5 %", ["12.345", "250 Mio."], "5. März 2026", "vor 5 Minuten"],
  ["it", "12.345,50 €", "12,5%", ["12,3K", "250 Mln"], "5 mar 2026", "5 minuti fa"],
  ["ja", "€12,345.50", "12.5%", ["1.2万", "2.5億"], "2026年3月5日", "5分前"],
  ["zh-Hans", "€12,345.50", "12.5%", ["1.2万", "2.5亿"], "2026年3月5日", "5 分钟前"],
  ["id", "€12.345,50", "12,5%", ["12,3 rb", "250 jt"], "5 Mar 2026", "5 menit yang lalu"],
  ["vi", "12.345,50 €", "12,5%", ["12,3 N", "250 Tr"], "5 thg 3, 2026", "5 phút trước"],
  ["th", "€12,345.50", "12.5%", ["12.3K", "250M"], "5 มี.ค. 2026", "5 นาทีที่ผ่านมา"],
  ["ar", "€12,345.50", "12.5%", ["12.3 ألف", "250 مليون"], "5 مارس 2026", "منذ 5 دقائق"],
])("in %s", (language, budget, percentage, compactNumbers, date, elapsedTime) => {
  beforeEach(() => i18n.changeLanguage(language));

  test("a budget", () => expect(getVisibleText(formatBudget(1234550, EUR))).toBe(budget));

  test("a percentage", () => expect(getVisibleText(formatPercent(0.125))).toBe(percentage));

  test("compact numbers", () => {
    expect([12_345, 250_000_000].map((value) => getVisibleText(formatCompactNumber(value)))).toEqual(compactNumbers);
  });

  test("a date in the Gregorian calendar", () => expect(formatDate("2026-03-05")).toBe(date));

  test("elapsed time", () => expect(formatTimeAgo(Date.now() - 330_000)).toBe(elapsedTime));
});

test.each(LANGUAGE_CODES)("a countdown in %s has both units", async (language) => {
  await i18n.changeLanguage(language);

  expect(formatCountdown(23.5 * 3_600_000)).toMatch(/23.+30.+/);
});

test.each([
  ["en", "1,234.50", "EUR", 100, 123450],
  ["es", "1.234,5 €", "EUR", 100, 123450],
  ["pt-BR", "R$ 1.234,50", "BRL", 100, 123450],
  ["fr", "1 234,50 €", "EUR", 100, 123450],
  ["de", "1’234.50", "CHF", 100, 123450],
  ["it", "1.234", "EUR", 100, 123400],
  ["ja", "１２，０００円", "JPY", 1, 12000],
  ["zh-Hans", "1，234。5元", "CNY", 100, 123450],
  ["id", "Rp150.000", "IDR", 1, 150000],
  ["vi", "150.000 vnđ", "VND", 1, 150000],
  ["th", "๑,๒๓๔.๕๐ บาท", "THB", 100, 123450],
  ["ar", "١٬٢٣٤٫٥٠ ر.س", "SAR", 100, 123450],
])("a budget typed in %s as %s is read exactly", async (language, text, currency, currencyOffset, amountMinor) => {
  await i18n.changeLanguage(language);

  expect(parseAmount(text, { currency, currencyOffset })).toEqual({ amountMinor });
});

test("the period of an Arabic currency abbreviation is not read as a decimal point", () => {
  expect(parseAmount("ر.س.50", { currency: "SAR", currencyOffset: 100 })).toEqual({ error: "ambiguous" });
});

test("a compact suffix precedes a trailing currency symbol", async () => {
  await i18n.changeLanguage("de");

  expect(getVisibleText(formatCompactMoney(1_234_000, EUR))).toBe("1,2 Mio. €");
});

test("a list uses the language's separator", async () => {
  await i18n.changeLanguage("ja");

  expect(formatList(["ドイツ", "フランス"])).toBe("ドイツ、フランス");
});

test("a count is formatted as a number", () => {
  expect(i18n.t("settings.scope.adAccountCount", { count: 2000 })).toBe("2,000 ad accounts");
});

test("a value is not HTML-escaped", () => {
  expect(i18n.t("emergencyStop.toggleHint", { organization: "<A&B>" })).toBe("For everyone in <A&B>");
});

describe("Arabic", () => {
  beforeEach(() => i18n.changeLanguage("ar"));

  test.each([
    [0, "zero"],
    [1, "one"],
    [2, "two"],
    [3, "few"],
    [11, "many"],
    [100, "other"],
  ])("the count %d selects the form %s", (count, category) => {
    const { exactUsedKey } = i18n.t("settings.scope.adAccountCount", { count, returnDetails: true });

    expect(exactUsedKey).toBe(`settings.scope.adAccountCount_${category}`);
  });

  test("a sentence is marked right-to-left", () => {
    expect(i18n.t("emergencyStop.toggleHint", { organization: "Acme, Inc." })).toMatch(/^\u200f/);
  });

  test("a Latin name in a sentence is isolated", () => {
    expect(i18n.t("emergencyStop.toggleHint", { organization: "Acme, Inc." })).toContain("\u2068Acme, Inc.\u2069");
  });

  test("an amount is isolated together with its sign", () => {
    expect(formatSignedBudget(-5000, EUR)).toBe("\u2068−\u2068€50\u2069\u2069");
  });
});
