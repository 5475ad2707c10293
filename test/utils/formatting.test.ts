import { i18n } from "@/locales/i18n";
import { formatCountdown, formatDate, formatDay, formatHourCount, formatTimeAgo } from "@/utils/dates";
import { formatBudget, formatCompactMoney, formatMoney } from "@/utils/money";
import { computeChangeRatio, formatCompactNumber, formatSignedPercent } from "@/utils/numbers";

const USD = { currency: "USD", currencyOffset: 100 };

describe("money", () => {
  test.each([
    [5000, "USD", 100, "$50"],
    [123450, "USD", 100, "$1,234.50"],
    [5000, "JPY", 1, "¥5,000"],
    [15000, "HUF", 1, "HUF\u00a015,000"],
    [1250, "BHD", 100, "BHD\u00a012.50"],
  ])("formats the budget %d in %s with Meta's offset %d", (amountMinor, currency, currencyOffset, expected) => {
    expect(formatBudget(amountMinor, { currency, currencyOffset })).toBe(expected);
  });

  test("formats spend from major units", () => {
    expect(formatMoney(1234.5, USD)).toBe("$1,234.50");
  });

  test("follows the active language", async () => {
    await i18n.changeLanguage("de");
    expect(formatBudget(123450, { currency: "EUR", currencyOffset: 100 })).toBe("1.234,50\u00a0€");
  });

  test("keeps the symbol of a compact amount", () => {
    expect(formatCompactMoney(12_345, USD)).toBe("$12.3K");
  });
});

describe("numbers", () => {
  test.each([
    [999, "999"],
    [1234, "1.2K"],
    [-1234, "-1.2K"],
    [123_456, "123K"],
    [999_999, "1M"],
    [2_500_000_000, "2.5B"],
  ])("formats %d compactly as %s", (value, expected) => {
    expect(formatCompactNumber(value)).toBe(expected);
  });

  test.each([
    [0.25, "+25%"],
    [-0.125, "−12.5%"],
    [-0.0001, "0%"],
  ])("formats the ratio %d as %s", (ratio, expected) => {
    expect(formatSignedPercent(ratio)).toBe(expected);
  });

  test("a change from zero has no ratio", () => {
    expect(computeChangeRatio(0, 10)).toBeNull();
  });
});

describe("dates", () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

  test.each([
    [52 * 3_600_000, "2d 4h"],
    [24 * 3_600_000 - 1, "23h 59m"],
    [250_000, "4m 10s"],
    [-5, "0m 0s"],
  ])("formats a countdown of %d ms as %s", (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });

  test.each([
    ["2027-01-10", "Today"],
    ["2027-01-09", "Yesterday"],
    ["2027-01-08", "Jan 8"],
  ])("formats the day %s as %s", (day, expected) => {
    expect(formatDay(day)).toBe(expected);
  });

  test("adds the year to a date in another year", () => {
    expect(formatDate("2026-12-31")).toBe("Dec 31, 2026");
  });

  test("formats elapsed time", () => {
    expect(formatTimeAgo(Date.now() - 330_000)).toBe("5 minutes ago");
  });

  test.each([
    [24, "24 hours"],
    [36, "36 hours"],
    [72, "3 days"],
  ])("formats %d hours as %s", (hourCount, expected) => {
    expect(formatHourCount(hourCount)).toBe(expected);
  });
});
