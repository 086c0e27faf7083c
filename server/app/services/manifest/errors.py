"""The supervisor reads these errors' messages, so they name the cause and the fix."""

from pydantic import ValidationError

from app.core.errors import InvalidRequestError
from app.schemas.imports import ImportField

# The wording of Pydantic's error types. The limits themselves come from `TaskInput`.
CONSTRAINT_MESSAGES = {
    "greater_than_equal": "This must be at least {ge:g}.",
    "less_than_equal": "This must be at most {le:g}.",
    "less_than": "This is too large.",
    "decimal_max_places": "This must have at most {decimal_places} decimals.",
    "int_from_float": "This must be a whole number.",
    "string_too_long": "This is longer than {max_length} characters.",
    "too_long": "This is longer than {max_length} characters.",
}
# For the rules of `TaskInput` that span two fields, by the field that their message starts with.
PAIR_MESSAGES = {
    ImportField.LAT: "Give both latitude and longitude, or neither.",
    ImportField.COD_AMOUNT: "A COD shipment needs an amount above 0, and a prepaid one has none.",
}


class InvalidManifestError(InvalidRequestError):
    """The file as a whole cannot be read."""

    code = "INVALID_MANIFEST"


class InvalidCellError(ValueError):
    """One cell cannot be read; the other rows are unaffected."""


def describe_validation_error(
    error: ValidationError, cell_messages: dict[ImportField, str]
) -> dict[ImportField, str]:
    """Extends `cell_messages`, omitting the errors that only follow from an unreadable cell."""
    messages = dict(cell_messages)
    for problem in error.errors():
        text = problem["msg"].removeprefix("Value error, ")
        if problem["loc"]:
            template = CONSTRAINT_MESSAGES.get(problem["type"])
            message = template.format(**problem.get("ctx", {})) if template else f"This {text}."
            messages.setdefault(ImportField(str(problem["loc"][0])), message)
        elif not cell_messages:
            field = ImportField(text.split()[0])
            messages[field] = PAIR_MESSAGES[field]
    return messages
