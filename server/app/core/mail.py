from datetime import time
from pathlib import Path
from typing import Literal

from fastapi_mail import ConnectionConfig, FastMail
from pydantic import EmailStr, Field, SecretStr, ValidationInfo, field_validator

from app.core.settings import EnvironmentSettings

TEMPLATE_DIRECTORY = Path(__file__).parents[1] / "templates"
SMTP_TIMEOUT_SECONDS = 30
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class MailSettings(EnvironmentSettings):
    mail_server: str | None = None
    mail_from: EmailStr | None = Field(default=None, validate_default=True)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_port: int | None = Field(default=None, ge=1, le=65535)
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    # In each hub's own time zone.
    mail_summary_time: time = time(21)

    @field_validator("mail_from")
    @classmethod
    def require_sender(cls, value: str | None, info: ValidationInfo) -> str | None:
        if value is None and info.data.get("mail_server"):
            raise ValueError("is required when MAIL_SERVER is set")
        return value


def create_mailer(settings: MailSettings) -> FastMail | None:
    """Returns None when no SMTP server is configured."""
    if settings.mail_server is None or settings.mail_from is None:
        return None
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port or DEFAULT_PORTS[settings.mail_security],
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        USE_CREDENTIALS=bool(settings.mail_username),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Doorstamp",
        TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    return FastMail(config)
