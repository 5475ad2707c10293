"""What the clients sent and were told, and which faults occurred. It is kept outside the system under test."""

import time
from dataclasses import dataclass, field
from datetime import UTC, datetime

import httpx

REQUEST_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.5


@dataclass(frozen=True)
class Exchange:
    """One POST request. status_code is None if no response arrived."""

    action: str
    subject_id: str
    actor_id: str
    request_body: dict
    sent_at: datetime
    ended_at: datetime
    status_code: int | None
    response_body: dict

    @property
    def is_acknowledged(self):
        return self.status_code in (200, 201)

    @property
    def is_answered(self):
        return self.status_code is not None and self.status_code < 500


@dataclass(frozen=True)
class Period:
    start: datetime
    end: datetime


@dataclass
class Journal:
    """Threads only append, which needs no lock."""

    exchanges: list[Exchange] = field(default_factory=list)
    fault_names: list[str] = field(default_factory=list)
    availability_violations: list[str] = field(default_factory=list)
    database_outages: list[Period] = field(default_factory=list)

    def list_acknowledged(self, *actions):
        return [exchange for exchange in self.exchanges if exchange.action in actions and exchange.is_acknowledged]


class JournalingClient:
    def __init__(self, web_urls, journal, is_cancelled):
        self._web_urls = web_urls
        self._journal = journal
        self._is_cancelled = is_cancelled
        self._http_client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)

    def post_until_answered(self, actor, action, subject_id, path, web_index=0, **options):
        """Repeat the request on the other web process after each lost response or 5xx, as a retrying client would."""
        while True:
            exchange = self._post_once(actor, action, subject_id, f"{self._web_urls[web_index]}{path}", options)
            if exchange.is_answered or self._is_cancelled():
                return exchange
            web_index = 1 - web_index
            time.sleep(RETRY_DELAY_SECONDS if exchange.status_code else RETRY_DELAY_SECONDS / 10)

    def _post_once(self, actor, action, subject_id, url, options):
        sent_at = get_current_time()
        try:
            response = self._http_client.post(url, headers=actor.client.headers, **options)
            is_json = response.headers.get("Content-Type") == "application/json"
            result = (response.status_code, response.json() if is_json else {})
        except httpx.TransportError:
            result = (None, {})
        request = (action, str(subject_id), str(actor.user.id), options.get("json") or {})
        exchange = Exchange(*request, sent_at, get_current_time(), *result)
        self._journal.exchanges.append(exchange)
        return exchange


def get_current_time():
    return datetime.now(UTC)
