"""The per-account request score: a read costs 1 point and a write 3, within a window of 300 seconds."""

import json
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from tests.fakes.graph_api.errors import build_named_error

# Access tier -> (points per window, seconds blocked after they are spent).
TIERS = {"standard_access": (9000, 60), "development_access": (60, 300)}
WINDOW = timedelta(seconds=300)


@dataclass
class Score:
    resets_at: datetime
    points: int = 0
    is_blocked: bool = False


class Quotas:
    def __init__(self) -> None:
        self.access_tier = "standard_access"
        self._scores: dict[str, Score] = {}

    def set_usage(self, account_id: str, percent: float, now: datetime) -> None:
        self._scores[account_id] = Score(now + WINDOW, math.ceil(TIERS[self.access_tier][0] * percent / 100))

    def charge_request(self, account_id: str, method: str, now: datetime) -> None:
        max_points, block_seconds = TIERS[self.access_tier]
        score = self._get_score(account_id, now)
        cost = 1 if method == "GET" else 3
        if not score.is_blocked and score.points + cost > max_points:
            score.points, score.is_blocked, score.resets_at = max_points, True, now + timedelta(seconds=block_seconds)
        if score.is_blocked:
            raise build_named_error("quota_exhausted")
        score.points += cost

    def build_headers(self, account_id: str, now: datetime) -> dict[str, str]:
        score = self._get_score(account_id, now)
        percent = round(100 * score.points / TIERS[self.access_tier][0], 2)
        wait_seconds = math.ceil((score.resets_at - now).total_seconds())
        tier = {"ads_api_access_tier": self.access_tier}
        use_case = {
            "type": "ads_management",
            "call_count": int(percent),
            "total_cputime": 0,
            "total_time": 0,
            "estimated_time_to_regain_access": math.ceil(wait_seconds / 60) if score.is_blocked else 0,
        }
        return {
            "X-Ad-Account-Usage": json.dumps({"acc_id_util_pct": percent, "reset_time_duration": wait_seconds} | tier),
            "X-Business-Use-Case-Usage": json.dumps({account_id.removeprefix("act_"): [use_case | tier]}),
        }

    def _get_score(self, account_id: str, now: datetime) -> Score:
        if account_id not in self._scores or self._scores[account_id].resets_at <= now:
            self._scores[account_id] = Score(now + WINDOW)
        return self._scores[account_id]
