from flask_mail import Message


class CollectingMailer:
    def __init__(self) -> None:
        self.messages: list[Message] = []
        self.error: Exception | None = None

    def send(self, message: Message) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)

    def reset(self) -> None:
        self.messages.clear()
        self.error = None
