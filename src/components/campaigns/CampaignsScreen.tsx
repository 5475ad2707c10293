import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NewCampaignButton } from "@/components/plans/NewCampaignButton";
import { ScopeHeader } from "@/components/scope/ScopeHeader";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useCampaignIndexQuery } from "@/hooks/useCampaigns";

import { CampaignList } from "./CampaignList";
import { CampaignListControls } from "./CampaignListControls";
import { CampaignSearchResults } from "./CampaignSearchResults";
import { useCampaignListOptions } from "./useCampaignListOptions";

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
        label={t("today.campaigns.search")}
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
