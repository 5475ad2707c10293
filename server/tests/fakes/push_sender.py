from dataclasses import dataclass
from uuid import UUID

from countersign.core.database import JsonObject


@dataclass(frozen=True)
class Push:
    user_id: UUID
    kind: str
    payload: JsonObject


class CollectingPushSender:
    def __init__(self) -> None:
        self.pushes: list[Push] = []
        self.error: Exception | None = None

    def send(self, user_id: UUID, kind: str, payload: JsonObject) -> None:
        if self.error:
            raise self.error
        self.pushes.append(Push(user_id, kind, payload))

    def reset(self) -> None:
        self.pushes.clear()
        self.error = None
