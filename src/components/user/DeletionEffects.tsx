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
        title={t("account.deletion.introTitle")}
        message={t("account.deletion.intro", { email })}
      />
      <ListCard>
        <ListRow
          icon={Trash2}
          tone="danger"
          title={t("account.deletion.removedTitle")}
          subtitle={t("account.deletion.removed")}
        />
        <ListRow
          icon={Archive}
          tone="info"
          title={t("account.deletion.keptTitle")}
          subtitle={t("account.deletion.kept")}
        />
        <ListRow
          icon={ShieldOff}
          tone="warning"
          title={t("account.deletion.approvalsTitle")}
          subtitle={t("account.deletion.approvals")}
        />
      </ListCard>
    </>
  );
}
