from urllib.parse import urlencode

from countersign.ad_accounts.models import AdAccount

ADS_MANAGER_URL = "https://adsmanager.facebook.com/adsmanager/manage/campaigns"


def build_ads_manager_url(account: AdAccount, campaign_external_id: str | None) -> str:
    query = {"act": account.external_id.removeprefix("act_")}
    if campaign_external_id:
        query["selected_campaign_ids"] = campaign_external_id
    return f"{ADS_MANAGER_URL}?{urlencode(query)}"
