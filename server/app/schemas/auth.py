from typing import Annotated

from pydantic import AfterValidator, Field

from app.schemas.base import Schema
from app.schemas.fields import NewPassword, Text, reject_nul
from app.schemas.users import UserResponse

EnteredPassword = Annotated[str, Field(min_length=1, max_length=1024), AfterValidator(reject_nul)]


class SignInRequest(Schema):
    identifier: Annotated[Text, Field(min_length=1, max_length=254)]
    password: EnteredPassword


class PasswordChangeRequest(Schema):
    current_password: EnteredPassword
    new_password: NewPassword


class SessionResponse(Schema):
    token: str
    user: UserResponse
