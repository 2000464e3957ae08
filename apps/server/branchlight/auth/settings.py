from pydantic import FilePath

from branchlight.settings import CommaSeparated, EnvironmentSettings

CLOCK_SKEW_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 10
APPLE_ISSUER = "https://appleid.apple.com"


class SignInSettings(EnvironmentSettings):
    # The web client id and the iOS client id.
    google_client_ids: CommaSeparated[str]
    google_certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
    apple_bundle_id: str
    # The client id and the return URL of the web flow that Android uses.
    apple_services_id: str
    apple_redirect_url: str
    apple_team_id: str
    apple_sign_in_key_id: str
    apple_sign_in_key_path: FilePath
    apple_sign_in_url: str = APPLE_ISSUER
