import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useSecondsUntil } from "@/hooks/useSecondsUntil";
import { formatNumber } from "@/utils/numbers";

interface ResendCodeButtonProps {
  /** Epoch milliseconds. */
  availableAt: number;
  isLoading: boolean;
  onPress: () => void;
}

function CountdownButton({ availableAt, ...buttonProps }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(availableAt);
  const label = seconds > 0 ? t("auth.verify.resendIn", { seconds: formatNumber(seconds) }) : t("auth.verify.resend");
  return <Button {...buttonProps} label={label} variant="text" isDisabled={seconds > 0} />;
}

export function ResendCodeButton(props: ResendCodeButtonProps) {
  return <CountdownButton key={props.availableAt} {...props} />;
}
