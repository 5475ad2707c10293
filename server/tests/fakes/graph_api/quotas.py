"""Meta's quotas per ad account: the score within any 300 seconds, and the calls per hour of each use case."""

import json
import math
from collections import defaultdict, deque
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from tests.fakes.graph_api.errors import build_named_error
from tests.fakes.graph_api.records import AdAccount

SCORE_WINDOW = timedelta(seconds=300)
HOUR = timedelta(hours=1)
NEVER = datetime.min.replace(tzinfo=UTC)
LIMITED_TIER, FULL_TIER = "development_access", "standard_access"


@dataclass(frozen=True)
class Tier:
    max_points: int
    block_duration: timedelta
    hourly_calls: dict[str, int]


TIERS = {
    LIMITED_TIER: Tier(60, timedelta(seconds=300), {"ads_management": 300, "ads_insights": 600}),
    FULL_TIER: Tier(9000, timedelta(seconds=60), {"ads_management": 100_000, "ads_insights": 190_000}),
}
HOURLY_CALLS_PER_ACTIVE_AD = {"ads_management": 40, "ads_insights": 400}
HOURLY_ERROR_NAMES = {"ads_management": "rate_limited", "ads_insights": "insights_rate_limited"}


@dataclass
class AccountUsage:
    """Each point and each call is kept as the time at which it stops counting."""

    points: deque[datetime] = field(default_factory=deque)
    calls: dict[str, deque[datetime]] = field(default_factory=lambda: defaultdict(deque))
    blocked_until: datetime = NEVER
    active_ad_count: int = 0
    ads_counted_at: datetime = NEVER


class Quotas:
    def __init__(self) -> None:
        self.access_tier = FULL_TIER
        # The requests that a quota refused.
        self.refusal_count = 0
        self._usages: dict[str, AccountUsage] = defaultdict(AccountUsage)

    def set_usage(self, account_id: str, percent: float, now: datetime) -> None:
        point_count = math.ceil(TIERS[self.access_tier].max_points * percent / 100)
        self._usages[account_id] = AccountUsage(points=deque([now + SCORE_WINDOW] * point_count))

    def count_free_points(self, account: AdAccount, now: datetime) -> int:
        return TIERS[self.access_tier].max_points - len(self._get_usage(account, now).points)

    def charge_request(self, account: AdAccount, method: str, edge: str, now: datetime) -> None:
        """A read costs 1 point and a write 3. The request that would exceed the score starts the block."""
        tier, usage, use_case = TIERS[self.access_tier], self._get_usage(account, now), get_use_case(edge)
        cost = 1 if method == "GET" else 3
        if usage.blocked_until <= now and len(usage.points) + cost > tier.max_points:
            usage.blocked_until = now + tier.block_duration
            usage.points = deque([usage.blocked_until] * tier.max_points)
        if usage.blocked_until > now or self._get_hourly_percent(usage, use_case) >= 100:
            self.refusal_count += 1
            raise build_named_error("quota_exhausted" if usage.blocked_until > now else HOURLY_ERROR_NAMES[use_case])
        usage.points.extend([now + SCORE_WINDOW] * cost)
        usage.calls[use_case].append(now + HOUR)

    def build_headers(self, account: AdAccount, edge: str, now: datetime) -> dict[str, str]:
        usage, use_case = self._get_usage(account, now), get_use_case(edge)
        hourly_percent = self._get_hourly_percent(usage, use_case)
        regains_access_at = usage.calls[use_case][0] if hourly_percent >= 100 else max(usage.blocked_until, now)
        score = {
            "acc_id_util_pct": round(100 * len(usage.points) / TIERS[self.access_tier].max_points, 2),
            "reset_time_duration": math.ceil((usage.points[-1] - now).total_seconds()) if usage.points else 0,
            "ads_api_access_tier": self.access_tier,
        }
        hourly = {
            "type": use_case,
            "call_count": hourly_percent,
            "total_cputime": 0,
            "total_time": 0,
            "estimated_time_to_regain_access": math.ceil((regains_access_at - now).total_seconds() / 60),
            "ads_api_access_tier": self.access_tier,
        }
        return {
            "X-Ad-Account-Usage": json.dumps(score),
            "X-Business-Use-Case-Usage": json.dumps({account.id.removeprefix("act_"): [hourly]}),
        }

    def _get_hourly_percent(self, usage: AccountUsage, use_case: str) -> int:
        base_call_count = TIERS[self.access_tier].hourly_calls[use_case]
        max_call_count = base_call_count + HOURLY_CALLS_PER_ACTIVE_AD[use_case] * usage.active_ad_count
        return 100 * len(usage.calls[use_case]) // max_call_count

    def _get_usage(self, account: AdAccount, now: datetime) -> AccountUsage:
        usage = self._usages[account.id]
        for expiry_times in (usage.points, *usage.calls.values()):
            while expiry_times and expiry_times[0] <= now:
                expiry_times.popleft()
        # Counting for every request would make large accounts slow.
        if usage.ads_counted_at + SCORE_WINDOW <= now:
            ads = (ad for campaign in account.campaigns for ad_set in campaign.ad_sets for ad in ad_set.ads)
            usage.active_ad_count, usage.ads_counted_at = sum(ad.effective_status == "ACTIVE" for ad in ads), now
        return usage


def get_use_case(edge: str) -> str:
    return "ads_insights" if edge == "insights" else "ads_management"
