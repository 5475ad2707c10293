// Hermes lacks these APIs. Removing them makes code that would fail on a phone fail in the tests too.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "Locale"]) {
  Reflect.deleteProperty(Intl, name);
}

if (process.env.EXPO_OS === "ios") Reflect.deleteProperty(Intl.NumberFormat.prototype, "formatToParts");
