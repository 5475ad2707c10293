from countersign.ad_accounts.models import BusinessManager
from countersign.core.encryption import decrypt_secret
from countersign.core.runtime import get_runtime
from countersign.meta_api.client import GraphClient, GraphCredentials
from countersign.meta_api.errors import GraphError, GraphErrorKind


def create_graph_client(business_manager: BusinessManager, timeout_seconds: float) -> GraphClient:
    if business_manager.access_token_ciphertext is None or business_manager.app_secret_ciphertext is None:
        raise GraphError(GraphErrorKind.TOKEN_INVALID, f"Business manager id={business_manager.id} is disconnected")
    credentials = GraphCredentials(
        access_token=decrypt_secret(business_manager.access_token_ciphertext),
        app_id=business_manager.app_id,
        app_secret=decrypt_secret(business_manager.app_secret_ciphertext),
    )
    runtime = get_runtime()
    return GraphClient(runtime.http_client, runtime.settings.meta_api_url, credentials, timeout_seconds)
