"""Daily delivery metrics. Days are days in the ad account's time zone, and both ends of a range are inclusive."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import AD_STATUSES, CAMPAIGN_STATUSES

# One purchase is reported under several of these types. The first one present is counted.
PURCHASE_ACTION_TYPES = ("omni_purchase", "purchase", "offsite_conversion.fb_pixel_purchase")
CAMPAIGN_FIELDS = "campaign_id,campaign_name,spend,impressions,clicks,inline_link_clicks,actions,action_values"
FIELDS_BY_LEVEL = {"campaign": CAMPAIGN_FIELDS, "ad": f"{CAMPAIGN_FIELDS},adset_id,ad_id,ad_name"}
STATUSES_BY_LEVEL = {"campaign": (*CAMPAIGN_STATUSES, "DELETED"), "ad": (*AD_STATUSES, "DELETED")}
# Below this page size, a shorter date range costs fewer requests than smaller pages.
SPLIT_PAGE_SIZE = 100


@dataclass(frozen=True)
class InsightTotals:
    """Unlike budgets, `spend` and `purchase_value` are in major units."""

    spend: Decimal = Decimal(0)
    impressions: int = 0
    clicks: int = 0
    link_clicks: int = 0
    purchases: int = 0
    purchase_value: Decimal = Decimal(0)


@dataclass(frozen=True)
class InsightRow:
    """The ad and ad set fields are None at campaign level. The campaign or ad may be deleted, and so in no list."""

    day: date
    campaign_external_id: str
    campaign_name: str
    ad_set_external_id: str | None
    ad_external_id: str | None
    ad_name: str | None
    totals: InsightTotals


def list_campaign_insights(client: GraphClient, account_id: str, since: date, until: date) -> list[InsightRow]:
    """Return one row per campaign and day with delivery."""
    return list_insights(client, account_id, "campaign", since, until)


def list_ad_insights(client: GraphClient, account_id: str, since: date, until: date) -> list[InsightRow]:
    """Return one row per ad and day with delivery."""
    return list_insights(client, account_id, "ad", since, until)


def fetch_campaign_day_totals(client: GraphClient, campaign_id: str, day: date) -> InsightTotals:
    """Return the campaign's running totals for `day`, which are zero if it has had no delivery."""
    rows = list_insights(client, campaign_id, "campaign", day, day)
    return rows[0].totals if rows else InsightTotals()


def list_insights(client: GraphClient, node_id: str, level: str, since: date, until: date) -> list[InsightRow]:
    """If Meta refuses the amount of data even with smaller pages, request each half of the range."""
    parameters = {
        "level": level,
        "fields": FIELDS_BY_LEVEL[level],
        "time_increment": 1,
        "time_range": {"since": since.isoformat(), "until": until.isoformat()},
        "filtering": [{"field": f"{level}.effective_status", "operator": "IN", "value": STATUSES_BY_LEVEL[level]}],
    }
    is_splittable = since < until
    try:
        return client.list_objects(
            f"{node_id}/insights", parameters, parse_insight_row, min_page_size=SPLIT_PAGE_SIZE if is_splittable else 1
        )
    except GraphError as error:
        if error.kind is not GraphErrorKind.TOO_MUCH_DATA or not is_splittable:
            raise
    midpoint = since + timedelta(days=(until - since).days // 2)
    first_half = list_insights(client, node_id, level, since, midpoint)
    return first_half + list_insights(client, node_id, level, midpoint + timedelta(days=1), until)


def parse_insight_row(row: JsonObject) -> InsightRow:
    counts, values = index_actions(row.get("actions", [])), index_actions(row.get("action_values", []))
    purchase_type = next((name for name in PURCHASE_ACTION_TYPES if name in counts), PURCHASE_ACTION_TYPES[0])
    return InsightRow(
        day=date.fromisoformat(row["date_start"]),
        campaign_external_id=row["campaign_id"],
        campaign_name=row.get("campaign_name") or row["campaign_id"],
        ad_set_external_id=row.get("adset_id"),
        ad_external_id=row.get("ad_id"),
        ad_name=row.get("ad_name"),
        totals=InsightTotals(
            spend=Decimal(row.get("spend", 0)),
            impressions=int(row.get("impressions", 0)),
            clicks=int(row.get("clicks", 0)),
            link_clicks=int(row.get("inline_link_clicks", 0)),
            purchases=round(Decimal(counts.get(purchase_type, 0))),
            purchase_value=Decimal(values.get(purchase_type, 0)),
        ),
    )


def index_actions(actions: list[JsonObject]) -> dict[str, str]:
    return {action["action_type"]: action.get("value", "0") for action in actions}
