import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { formatDuration } from "date-fns/formatDuration";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { parseISO } from "date-fns/parseISO";

import { getLanguage, i18n } from "@/locales/i18n";
import { LANGUAGES } from "@/locales/languages";
import { loadResources } from "@/locales/resources";

import { formatNumber } from "./numbers";

/** An ISO 8601 text, epoch milliseconds or a Date. A text without a time is that day in the device's time zone. */
type DateInput = string | number | Date;

const convertToDate = (date: DateInput): Date => (typeof date === "string" ? parseISO(date) : new Date(date));
const getDateLocale = () => loadResources(getLanguage()).dateLocale;

/** "9:15 AM" */
export function formatTime(date: DateInput): string {
  return format(convertToDate(date), "p", { locale: getDateLocale() });
}

/** "Jan 10", with the year if it is not the current one. */
export function formatDate(date: DateInput): string {
  const value = convertToDate(date);
  const { withoutYear, withYear } = LANGUAGES[getLanguage()].datePatterns;
  return format(value, isThisYear(value) ? withoutYear : withYear, { locale: getDateLocale() });
}

/** "Today", "Yesterday" or the date. */
export function formatDay(date: DateInput): string {
  const value = convertToDate(date);
  if (isToday(value)) return i18n.t("formats.today");
  return isYesterday(value) ? i18n.t("formats.yesterday") : formatDate(value);
}

/** "Jan 10, 9:15 AM" */
export function formatDateTime(date: DateInput): string {
  return i18n.t("formats.dayAndTime", { day: formatDate(date), time: formatTime(date) });
}

/** "5 minutes ago" */
export function formatTimeAgo(date: DateInput, now: number = Date.now()): string {
  const value = convertToDate(date);
  if (now - value.getTime() < millisecondsInMinute) return i18n.t("formats.justNow");
  return formatDistanceStrict(value, now, { addSuffix: true, roundingMethod: "floor", locale: getDateLocale() });
}

/** "4 hours", or "3 days" for whole days from 48 hours. */
export function formatHourCount(hours: number): string {
  const duration = hours > 24 && hours % 24 === 0 ? { days: hours / 24 } : { hours };
  return formatDuration(duration, { locale: getDateLocale() });
}

/** Formats the two largest units, rounded down: "2d 4h", "23h 59m" or "4m 10s". */
export function formatCountdown(remainingMs: number): string {
  const countUnits = (unitMs: number): number => Math.floor(Math.max(remainingMs, 0) / unitMs);
  const totalHours = countUnits(millisecondsInHour);
  const hours = formatNumber(totalHours % 24);
  const minutes = formatNumber(countUnits(millisecondsInMinute) % 60);
  const seconds = formatNumber(countUnits(millisecondsInSecond) % 60);

  if (totalHours === 0) return i18n.t("formats.minutesAndSeconds", { minutes, seconds });
  if (totalHours < 24) return i18n.t("formats.hoursAndMinutes", { hours, minutes });
  return i18n.t("formats.daysAndHours", { days: formatNumber(Math.floor(totalHours / 24)), hours });
}
