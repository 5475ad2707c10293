"""The countries that a plan can target, with their names from CLDR."""

from dataclasses import dataclass
from functools import cache

from babel import Locale

# CLDR groupings, test codes and uninhabited or non-ISO territories.
NON_COUNTRY_CODES = "AC AQ BV CP CQ DG EA EU EZ GS HM IC QO TA TF UM UN XA XB ZZ"
# Meta does not deliver ads in these countries.
UNAVAILABLE_CODES = "CU IR KP RU"
EU_CODES = "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK"
# The EU's outermost regions and Åland, and the other EEA states.
EU_ASSOCIATED_CODES = "AX GF GP MF MQ RE YT IS LI NO"

EU_COUNTRIES = frozenset(EU_CODES.split())
DISCLOSURE_COUNTRIES = EU_COUNTRIES.union(EU_ASSOCIATED_CODES.split())
# Meta refuses an ad set for these without a verified advertiser's regional declaration, which a plan does not carry.
DECLARATION_COUNTRIES = frozenset({"SG", "TW"})
FINANCIAL_DECLARATION_COUNTRIES = DECLARATION_COUNTRIES | {"AU", "IN"}
COUNTRY_CODES = frozenset(code for code in map(str, Locale("en").territories) if code.isalpha()) - {
    *NON_COUNTRY_CODES.split(),
    *UNAVAILABLE_CODES.split(),
}


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    requires_disclosure: bool


@cache
def list_countries(locale: str) -> list[Country]:
    names = Locale.parse(locale, sep="-").territories
    return [Country(code, names[code], code in DISCLOSURE_COUNTRIES) for code in sorted(COUNTRY_CODES)]
