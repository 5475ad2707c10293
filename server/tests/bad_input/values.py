"""Values that parsers, PostgreSQL and date arithmetic tend to reject with an exception."""

BAD_TEXTS = [
    "",
    "a\x00b",
    "👩‍👩‍👧 %_\\'\"<b>{0}\r\n\u202e",
    "²",
    "9" * 5000,
    "-1e999999999",
    "NaN",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
    "https://[",
]
BAD_JSON_VALUES = [*BAD_TEXTS, "\ud800", None, True, -1, 2**63 - 1, 2**64 - 1, 10**30, 1e308, [], [[]], {}]
