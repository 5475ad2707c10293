"""Meta's currency offsets: a budget integer is the major amount multiplied by the offset.

The offsets differ from ISO 4217 for COP, CRC, HUF, IDR, TWD, BHD and JOD.
"""

WHOLE_UNIT_CODES = "CLP COP CRC HUF IDR ISK JPY KRW PYG TWD VND"
HUNDREDTH_UNIT_CODES = (
    "AED ARS AUD BDT BGN BHD BOB BRL CAD CHF CNY CZK DKK DZD EGP EUR FBZ GBP GTQ HKD HNL HRK ILS INR JOD KES LTL LVL "
    "MOP MXN MYR NGN NIO NOK NZD PEN PHP PKR PLN QAR RON RSD RUB SAR SEK SGD SKK THB TRY UAH USD UYU VEF VES ZAR"
)
OFFSETS = dict.fromkeys(WHOLE_UNIT_CODES.split(), 1) | dict.fromkeys(HUNDREDTH_UNIT_CODES.split(), 100)


class UnlistedCurrencyError(LookupError):
    """The budget unit of the currency is unknown, so no budget may be written in it."""


def get_currency_offset(code: str) -> int:
    if code not in OFFSETS:
        raise UnlistedCurrencyError(f"currency code={code!r} is not in Meta's offset table")
    return OFFSETS[code]
