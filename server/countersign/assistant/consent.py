"""A user's permission to send their chat, and the data that it looks up, to the configured provider."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from countersign.assistant.errors import AssistantNotConfiguredError, ConsentRequiredError, ProviderChangedError
from countersign.assistant.models import AssistantConsent, ChatMessage, MessageState
from countersign.assistant.reply_states import end_replies
from countersign.audit.events import record_audit_event
from countersign.core.assistant_model import AssistantModel
from countersign.core.database import db
from countersign.core.runtime import get_adapters, get_now
from countersign.organizations.live_events import emit_to_user


@dataclass(frozen=True)
class AssistantStatus:
    # None if the server has no model.
    provider_name: str | None
    has_consent: bool


def load_assistant_status(user_id: UUID) -> AssistantStatus:
    model = get_adapters().assistant_model
    if model is None:
        return AssistantStatus(provider_name=None, has_consent=False)
    consented_name = db.session.scalar(select(AssistantConsent.provider_name).filter_by(user_id=user_id))
    return AssistantStatus(model.provider_name, has_consent=consented_name == model.provider_name)


def get_configured_model() -> AssistantModel:
    model = get_adapters().assistant_model
    if model is None:
        raise AssistantNotConfiguredError("ASSISTANT_BASE_URL is not set")
    return model


def get_consented_model(user_id: UUID) -> AssistantModel:
    model = get_configured_model()
    if not load_assistant_status(user_id).has_consent:
        raise ConsentRequiredError(f"user_id={user_id} has no consent for provider_name={model.provider_name}")
    return model


def grant_consent(user_id: UUID, provider_name: str) -> None:
    """provider_name is the name that the user read."""
    if provider_name != get_configured_model().provider_name:
        raise ProviderChangedError(f"provider_name={provider_name} is not the configured provider")
    values = {"provider_name": provider_name, "granted_at": get_now()}
    statement = insert(AssistantConsent).values(user_id=user_id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["user_id"], set_=values))
    commit_consent_change(user_id, "granted", provider_name)


def revoke_consent(user_id: UUID) -> None:
    """Also cancel the user's unfinished replies, in every organization."""
    statement = delete(AssistantConsent).filter_by(user_id=user_id).returning(AssistantConsent.provider_name)
    if provider_name := db.session.scalar(statement):
        end_replies(ChatMessage.user_id == user_id, MessageState.CANCELLED)
        commit_consent_change(user_id, "revoked", provider_name)


def commit_consent_change(user_id: UUID, verb: str, provider_name: str) -> None:
    details = {"provider_name": provider_name}
    record_audit_event(f"user.assistant_consent_{verb}", subject_id=user_id, actor_id=user_id, details=details)
    emit_to_user("assistant.changed", user_id)
    db.session.commit()
