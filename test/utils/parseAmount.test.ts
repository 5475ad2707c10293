import { i18n } from "@/locales/i18n";
import { LANGUAGE_CODES } from "@/locales/languages";
import { CURRENCIES_BY_SYMBOL } from "@/utils/currencySymbols";
import { formatBudget, formatBudgetInput } from "@/utils/money";
import { parseAmount } from "@/utils/parseAmount";

import consoleSymbols from "../../server/countersign/web_console/forms/currency_symbols.json";
import amountTable from "../../server/tests/web_console/amount_cases.json";

const USD = { currency: "USD", currencyOffset: 100 };
const EUR = { currency: "EUR", currencyOffset: 100 };
const JPY = { currency: "JPY", currencyOffset: 1 };
const HUF = { currency: "HUF", currencyOffset: 1 };

test.each(amountTable.cases)(
  "reads $text for $currency in $language as $expected",
  async ({ language, text, currency, expected }) => {
    await i18n.changeLanguage(language);
    const currencyOffsets: Record<string, number> = amountTable.currencyOffsets;

    const { amountMinor, error } = parseAmount(text, { currency, currencyOffset: currencyOffsets[currency] });

    expect(error ?? amountMinor).toBe(expected);
  },
);

test("the app knows the same currency symbols as the console", () => {
  expect(CURRENCIES_BY_SYMBOL).toEqual(consoleSymbols);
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
