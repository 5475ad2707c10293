import { createCampaignSearch } from "@/components/campaigns/campaignSearch";

const SHOWROOM = { name: "Showroom München | Launch" };
const otherCampaigns = Array.from({ length: 1500 }, (_, index) => ({ name: `Winter Boots ${index}` }));
const searchCampaigns = createCampaignSearch([...otherCampaigns, SHOWROOM]);

test("a long list is searched by words, whatever their order, case and accents", () => {
  expect(searchCampaigns("launch  MUNCHEN")).toEqual([SHOWROOM]);
});

test("a long list tolerates a typing error", () => {
  expect(searchCampaigns("showrom")).toEqual([SHOWROOM]);
});
