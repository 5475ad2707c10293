"""The languages of the app and of mail."""

SUPPORTED_LOCALES = ("en", "es", "pt-BR", "fr", "de", "it", "ja", "zh-Hans", "id", "vi", "th", "ar")
DEFAULT_LOCALE = "en"
