/** The symbols and abbreviations that people type with an amount, and the currencies that each can mean. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: "ARS AUD BRL CAD CLP COP HKD MOP MXN NIO NZD SGD TWD USD UYU",
    us$: "USD",
    r$: "BRL",
    "€": "EUR",
    "£": "EGP GBP",
    "¥": "CNY JPY",
    "￥": "CNY JPY",
    円: "JPY",
    元: "CNY TWD",
    "₩": "KRW",
    원: "KRW",
    "₹": "INR",
    "฿": "THB",
    บาท: "THB",
    "₫": "VND",
    đ: "VND",
    "₺": "TRY",
    tl: "TRY",
    "₪": "ILS",
    "₱": "PHP",
    "₴": "UAH",
    "₽": "RUB",
    "₦": "NGN",
    "৳": "BDT",
    ft: "HUF",
    kč: "CZK",
    kr: "DKK ISK NOK SEK",
    lei: "RON",
    rm: "MYR",
    rp: "IDR",
    zł: "PLN",
    vnđ: "VND",
    دإ: "AED",
    درهم: "AED MAD",
    رس: "SAR",
    ريال: "QAR SAR",
    جم: "EGP",
    جنيه: "EGP",
  }),
);

/** Returns the ISO codes that a lowercase symbol can mean; none for an unknown symbol. */
export function getSymbolCurrencies(symbol: string): string[] {
  return CURRENCIES_BY_SYMBOL.get(symbol)?.split(" ") ?? [];
}
