import Globe from "lucide-react-native/icons/globe";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import type { TranslationKey } from "@/locales/i18n";
import type { Device } from "@/services/profile";
import { formatTimeAgo } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { SignOutDeviceButton } from "./SignOutDeviceButton";

const PLATFORM_LABEL_KEYS: Partial<Record<string, TranslationKey>> = {
  ios: "devices.platforms.ios",
  android: "devices.platforms.android",
  web: "devices.platforms.web",
};

export function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const labelKey = PLATFORM_LABEL_KEYS[device.platform];
  const activity = device.current ? t("devices.activeNow") : formatTimeAgo(device.lastSeenAt);
  return (
    <ListRow
      icon={device.platform === "web" ? Globe : Smartphone}
      iconSize={44}
      tone={device.current ? "success" : "neutral"}
      title={device.deviceName}
      subtitle={joinDetails(labelKey ? t(labelKey) : device.platform, activity)}
      trailing={!device.current && <SignOutDeviceButton device={device} />}
    />
  );
}
