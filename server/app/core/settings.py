from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import DirectoryPath, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)


class DatabaseSettings(EnvironmentSettings):
    """The only settings that migrations and the command line need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=8, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = []
    backoffice_directory: DirectoryPath | None = None
    map_tile_url: str | None = Field(default=None, pattern=r"^https?://[\w{}.:-]+/\S*$")
    map_tile_attribution: str | None = None
    ping_retention_days: int = Field(default=90, ge=1)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment, or exits with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
