import { useLocalSearchParams } from "expo-router";

import { CampaignDetailScreen } from "@/components/campaignDetail/CampaignDetailScreen";

export default function CampaignRoute() {
  return <CampaignDetailScreen campaignId={useLocalSearchParams<{ id: string }>().id} />;
}
