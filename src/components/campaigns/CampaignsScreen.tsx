import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { useCampaignIndexQuery } from "@/hooks/useCampaigns";
import { useAndroidBack } from "@/hooks/useGestures";
import { useCanPropose } from "@/hooks/useOrganizations";
import { useIsOffline } from "@/stores/connectivityStore";

import { CampaignList } from "./CampaignList";
import { CampaignListControls } from "./CampaignListControls";
import { CampaignSearchResults } from "./CampaignSearchResults";
import { useCampaignListOptions } from "./useCampaignListOptions";

function NewCampaignButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!useCanPropose()) return null;
  return (
    <IconButton
      variant="primary"
      icon={Plus}
      label={t("plans.title")}
      isDisabled={isOffline}
      onPress={() => router.push("/plans/new")}
    />
  );
}

export function CampaignsScreen() {
  const { t } = useTranslation();
  const options = useCampaignListOptions();
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const { indexQuery, prefetchIndex } = useCampaignIndexQuery({ isEnabled: isSearching });
  useAndroidBack(() => setSearchText(""), { isEnabled: isSearching });

  const toolbar = (
    <>
      <SearchField
        label={t("campaigns.search")}
        value={searchText}
        onChangeText={setSearchText}
        onFocus={prefetchIndex}
      />
      {!isSearching && <CampaignListControls options={options} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScopeHeader title={t("campaigns.title")} trailing={<NewCampaignButton />} />}
      toolbar={toolbar}
    >
      {isSearching ? (
        <CampaignSearchResults searchText={searchText} query={indexQuery} />
      ) : (
        <CampaignList
          key={JSON.stringify(options.listQuery)}
          listQuery={options.listQuery}
          metric={options.metric}
          onClearFilter={() => options.setFilter({})}
        />
      )}
    </Screen>
  );
}
