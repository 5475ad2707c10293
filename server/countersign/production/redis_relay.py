"""The production SocketRelay.

It replaces Flask-SocketIO's message queue, which can neither disconnect a room in another process nor report that
messages were missed while Redis was unreachable.
"""

import logging
from collections.abc import Callable
from threading import Event, Lock, Thread

import orjson
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from countersign.core.interfaces import SocketMessage
from countersign.core.settings import Settings

TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15

logger = logging.getLogger(__name__)


class RedisSocketRelay:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(
            settings.redis_url.get_secret_value(),
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        )
        # All databases of a Redis server share its channels.
        self._channel = f"countersign:sockets:{self._redis.get_connection_kwargs().get('db', 0)}"
        self._listener_lock = Lock()
        self._has_subscribed = Event()
        self._is_closed = Event()

    def publish(self, message: SocketMessage) -> None:
        try:
            self._redis.publish(self._channel, orjson.dumps(message))
        except RedisError as error:
            raise ConnectionError(f"Redis did not accept event_name={message.event_name}: {error}") from error

    def subscribe(self, handle_message: Callable[[SocketMessage], None], handle_gap: Callable[[], None]) -> None:
        if self._listener_lock.acquire(blocking=False):
            Thread(target=self._listen_until_closed, args=(handle_message, handle_gap), daemon=True).start()
        self._has_subscribed.wait(TIMEOUT_SECONDS)

    def close(self) -> None:
        """End the subscription, within HEALTH_CHECK_SECONDS."""
        self._is_closed.set()

    def _listen_until_closed(
        self, handle_message: Callable[[SocketMessage], None], handle_gap: Callable[[], None]
    ) -> None:
        while not self._is_closed.is_set():
            try:
                self._listen(handle_message, handle_gap)
            except RedisError as error:
                logger.warning("The subscription to Redis ended: %s", error)
            except Exception:
                logger.exception("A socket message could not be handled")
            self._is_closed.wait(RECONNECT_DELAY_SECONDS)

    def _listen(self, handle_message: Callable[[SocketMessage], None], handle_gap: Callable[[], None]) -> None:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(self._channel)
            while not self._is_closed.is_set():
                match subscription.get_message(timeout=HEALTH_CHECK_SECONDS):
                    # Redis also confirms the subscription that the client renews after it reconnects.
                    case {"type": "subscribe"}:
                        handle_gap()
                        self._has_subscribed.set()
                    case {"type": "message", "data": data}:
                        handle_message(SocketMessage(**orjson.loads(data)))
