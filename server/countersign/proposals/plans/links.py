from urllib.parse import urlsplit

from marshmallow import ValidationError, validate
from publicsuffixlist import PublicSuffixList

PUBLIC_SUFFIXES = PublicSuffixList(accept_unknown=False)
validate_https_url = validate.URL(schemes={"https"})


def find_link_domain(link: str) -> str | None:
    """Return the registrable domain, such as example.co.uk, or None unless link is a public https URL."""
    try:
        url = urlsplit(validate_https_url(link))
    except (ValidationError, ValueError):
        return None
    # User information would let https://brand.com@other.com pass for the brand's link in a review.
    if url.hostname is None or url.username is not None:
        return None
    domain: str | None = PUBLIC_SUFFIXES.privatesuffix(url.hostname)
    return domain
