import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { navigateToStart } from "./navigateToStart";
import { MessageScreen } from "./MessageScreen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Unlink}
      title={t("navigation.notFound.title")}
      message={t("navigation.notFound.message")}
      action={{ label: t("navigation.goHome"), onPress: navigateToStart }}
    />
  );
}
