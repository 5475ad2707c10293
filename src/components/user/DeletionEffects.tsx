import Archive from "lucide-react-native/icons/archive";
import ShieldOff from "lucide-react-native/icons/shield-off";
import Trash2 from "lucide-react-native/icons/trash-2";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";

import { IntroductionCard } from "@/components/ui/IntroductionCard";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { useCurrentUser } from "@/stores/sessionStore";

export function DeletionEffects() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  return (
    <>
      <IntroductionCard
        icon={UserX}
        tone="danger"
        title={t("user.deletion.introTitle")}
        message={t("user.deletion.intro", { email })}
      />
      <ListCard>
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t("user.deletion.removedTitle")}
          subtitle={t("user.deletion.removed")}
        />
        <ListRow icon={Archive} tone="info" title={t("user.deletion.keptTitle")} subtitle={t("user.deletion.kept")} />
        <ListRow
          icon={ShieldOff}
          tone="warning"
          title={t("user.deletion.approvalsTitle")}
          subtitle={t("user.deletion.approvals")}
        />
      </ListCard>
    </>
  );
}
