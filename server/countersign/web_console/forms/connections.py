import unicodedata
from functools import partial

from wtforms import StringField
from wtforms.validators import Regexp

from countersign.api.schemas.auth import SEPARATOR_CATEGORIES
from countersign.web_console.forms.base import ConsoleForm


def remove_blanks(text: str | None) -> str:
    """Remove the spaces, line breaks and invisible marks that come with a copied value. Dashes are kept."""
    blank_categories = SEPARATOR_CATEGORIES - {"Pd"}
    normalized = unicodedata.normalize("NFKC", text or "")
    return "".join(character for character in normalized if unicodedata.category(character) not in blank_categories)


MetaIdField = partial(
    StringField, filters=[remove_blanks], validators=[Regexp(r"[0-9]{1,30}$", message="Enter the ID: digits only.")]
)
SecretField = partial(
    StringField,
    filters=[remove_blanks],
    description="This field is emptied if the check fails. Keep Meta’s page open, so that you can copy it again.",
    # The submitted value is never sent back to the browser.
    render_kw={"value": ""},
    validators=[Regexp(r"[!-~]{1,2000}$", message="Paste the whole value, exactly as Meta shows it.")],
)


class TokenForm(ConsoleForm):
    access_token = SecretField("System-user token")


class ConnectionForm(TokenForm):
    business_id = MetaIdField("Business manager ID")
    app_id = MetaIdField("App ID")
    app_secret = SecretField("App secret")
