import { i18n } from "@/locales/i18n";
import { LANGUAGE_CODES } from "@/locales/languages";
import { formatBudget, formatBudgetInput } from "@/utils/money";
import { parseAmount } from "@/utils/parseAmount";

const USD = { currency: "USD", currencyOffset: 100 };
const EUR = { currency: "EUR", currencyOffset: 100 };
const JPY = { currency: "JPY", currencyOffset: 1 };
const HUF = { currency: "HUF", currencyOffset: 1 };

test.each([
  ["50", USD, 5000],
  [" 50 ", USD, 5000],
  ["50.", USD, 5000],
  [".5", USD, 50],
  ["$.50", USD, 50],
  ["19.99", USD, 1999],
  ["1.1", USD, 110],
  ["12,34", USD, 1234],
  ["1,234", USD, 123400],
  ["1,234.50", USD, 123450],
  ["1.234,50", USD, 123450],
  ["1 234,5", USD, 123450],
  ["1\u202f234,5", USD, 123450],
  ["1'234.50", USD, 123450],
  ["1.234.567", USD, 123456700],
  ["12,34,567.80", USD, 123456780],
  ["$ 1,234.50", USD, 123450],
  ["50 usd", USD, 5000],
  ["1.234,50 €", EUR, 123450],
  ["١٬٢٣٤٫٥٠", USD, 123450],
  ["۱۲۵", USD, 12500],
  ["๑๒๓.๕", USD, 12350],
  ["￥１２，０００", JPY, 12000],
  ["5000円", JPY, 5000],
  ["500.00", JPY, 500],
  ["15 000 Ft", HUF, 15000],
])("reads %j in %j as %d", (text, unit, amountMinor) => {
  expect(parseAmount(text, unit)).toEqual({ amountMinor });
});

test.each([
  ["  ", USD, "empty"],
  ["1.234", USD, "ambiguous"],
  ["15.000", HUF, "ambiguous"],
  ["USD.50", USD, "ambiguous"],
  ["12.3456", USD, "too_precise"],
  ["0.125", USD, "too_precise"],
  ["1,234.567", USD, "too_precise"],
  ["500.5", JPY, "too_precise"],
  ["€50", USD, "other_currency"],
  ["50 GBP", USD, "other_currency"],
  ["-50", USD, "invalid"],
  ["5k", USD, "invalid"],
  ["20%", USD, "invalid"],
  ["1e3", USD, "invalid"],
  ["12 34", USD, "invalid"],
  ["1,2,3", USD, "invalid"],
  ["1,234,56", USD, "invalid"],
  ["..5", USD, "invalid"],
  ["fifty", USD, "invalid"],
  ["9".repeat(14), USD, "too_large"],
  ["9".repeat(100), USD, "too_large"],
])("refuses %j in %j as %s", (text, unit, error) => {
  expect(parseAmount(text, unit)).toEqual({ error });
});

test("a single separator groups thousands only if the active language groups with it", async () => {
  await i18n.changeLanguage("de");

  expect(parseAmount("1.234", EUR)).toEqual({ amountMinor: 123400 });
  expect(parseAmount("1,234", EUR)).toEqual({ error: "ambiguous" });
});

test.each(LANGUAGE_CODES)("reads back the budgets formatted in %s", async (language) => {
  await i18n.changeLanguage(language);

  for (const unit of [USD, EUR, JPY, HUF]) {
    for (const amountMinor of [1, 105, 1234, 123400, 123456789]) {
      expect(parseAmount(formatBudget(amountMinor, unit), unit)).toEqual({ amountMinor });
      expect(parseAmount(formatBudgetInput(amountMinor, unit), unit)).toEqual({ amountMinor });
    }
  }
});
