import Mail from "lucide-react-native/icons/mail";

/** The keyboard and autofill settings of an email field that another field follows. */
export const EMAIL_FIELD_PROPS = {
  variant: "inset",
  icon: Mail,
  inputMode: "email",
  autoComplete: "email",
  textContentType: "username",
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;
