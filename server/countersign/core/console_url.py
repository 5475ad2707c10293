from countersign.core.runtime import get_settings

CONSOLE_PATH = "/console"


def build_console_url(path: str = "") -> str:
    """Return the absolute URL of a console page. It is based on PUBLIC_URL, never on a request's Host header."""
    return f"{get_settings().public_url.rstrip('/')}{CONSOLE_PATH}{path}"
