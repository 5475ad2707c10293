import { MIN_PASSWORD_LENGTH } from "./formSchemas";

export type PasswordStrength = "weak" | "fair" | "strong";

const CHARACTER_CLASSES = [/\p{Ll}/u, /\p{Lu}/u, /\p{N}/u, /[^\p{Ll}\p{Lu}\p{N}]/u];
const COMMON_SEQUENCES = /password|qwerty|asdfgh|letmein|welcome|abcdef|0?12345\d*/gi;
const MIN_DISTINCT_CHARACTERS = 5;
const FAIR_SCORE = 12;
const STRONG_SCORE = 18;

/** An estimate for the meter, which never blocks a password: its length, plus 2 for each kind of character. */
export function ratePassword(password: string): PasswordStrength {
  const characters = [...password.replace(COMMON_SEQUENCES, "")];
  if (characters.length < MIN_PASSWORD_LENGTH || new Set(characters).size < MIN_DISTINCT_CHARACTERS) return "weak";
  const score = characters.length + 2 * CHARACTER_CLASSES.filter((pattern) => pattern.test(password)).length;
  if (score >= STRONG_SCORE) return "strong";
  return score >= FAIR_SCORE ? "fair" : "weak";
}
