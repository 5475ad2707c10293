import { CampaignsScreen } from "@/components/campaigns/CampaignsScreen";

export default function CampaignsRoute() {
  return <CampaignsScreen />;
}
