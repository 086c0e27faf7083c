"""The importable fields, and the headers that are matched to each."""

import re
import unicodedata
from dataclasses import dataclass

from app.schemas.imports import ImportField


@dataclass(frozen=True, slots=True)
class FieldDefinition:
    label: str
    description: str
    # Comma-separated. Where a file has several of them, the label or else the earliest is used.
    aliases: str
    is_required: bool = False


FIELD_DEFINITIONS = {
    ImportField.AWB: FieldDefinition(
        "AWB",
        "The number on the parcel's barcode, 4 to 40 characters.",
        "air waybill, airway bill, waybill, tracking, consignment, docket, barcode, shipment",
        is_required=True,
    ),
    ImportField.TYPE: FieldDefinition(
        "Type",
        "Delivery, Pickup or Reverse pickup. Empty means Delivery.",
        "task type, shipment type, job type",
    ),
    ImportField.CONSIGNEE_NAME: FieldDefinition(
        "Consignee name",
        "The person or business to visit.",
        "consignee, recipient name, recipient, receiver name, receiver, customer name, customer, "
        "contact name, name",
        is_required=True,
    ),
    ImportField.PHONE: FieldDefinition(
        "Phone",
        "A number in another country starts with + and its country code.",
        "consignee phone, consignee mobile, recipient phone, recipient mobile, receiver phone, "
        "receiver mobile, customer phone, customer mobile, mobile, mobile phone, contact phone, "
        "telephone, tel, contact",
    ),
    ImportField.ADDRESS: FieldDefinition(
        "Address",
        "The whole address, or its first line.",
        "delivery address, shipping address, consignee address, recipient address, "
        "customer address, address 1, address line 1, street address, street",
        is_required=True,
    ),
    ImportField.ADDRESS_LINE_2: FieldDefinition(
        "Address line 2", "Added to the address.", "address 2, landmark"
    ),
    ImportField.CITY: FieldDefinition("City", "Added to the address.", "town"),
    ImportField.STATE: FieldDefinition("State", "Added to the address.", "province"),
    ImportField.POSTAL_CODE: FieldDefinition(
        "Postal code", "Added to the address.", "postcode, pin code, zip code, zip"
    ),
    ImportField.LAT: FieldDefinition("Latitude", "Decimal degrees, such as 12.9719.", "lat"),
    ImportField.LNG: FieldDefinition(
        "Longitude", "Decimal degrees, such as 77.6412.", "lng, lon, long"
    ),
    ImportField.PIECES: FieldDefinition(
        "Pieces",
        "The number of parcels. Empty means 1.",
        "piece count, no of pieces, number of pieces, pcs, packages, parcels, quantity, qty",
    ),
    ImportField.WEIGHT_KG: FieldDefinition(
        "Weight (kg)", "In kilograms, such as 1.4.", "weight, weight kgs, weight in kg, wt, kg"
    ),
    ImportField.PAYMENT_MODE: FieldDefinition(
        "Payment mode",
        "Prepaid or COD. Empty means COD if there is a COD amount.",
        "payment, payment type, payment method, pay mode",
    ),
    ImportField.COD_AMOUNT: FieldDefinition(
        "COD amount",
        "The cash to collect, such as 1250.50.",
        "cod amt, cod value, cod, cash on delivery, cash to collect, amount to collect, "
        "collectable amount, collectible amount",
    ),
    ImportField.AGENT: FieldDefinition(
        "Agent",
        "The employee ID of the agent who gets the shipment. May be empty.",
        "agent employee id, employee, driver, rider, assigned to",
    ),
    ImportField.DATE: FieldDefinition(
        "Run sheet date",
        "The day of the agent's run sheet, such as 2027-03-25. Empty means the day of the import.",
        "delivery date, scheduled date, date",
    ),
}
REQUIRED_FIELDS = [field for field, item in FIELD_DEFINITIONS.items() if item.is_required]

CURRENCY_SUFFIX_PATTERN = re.compile(r"\(\s*(?:[A-Z]{3}|Rs\.?|\W)\s*\)\s*\**$")
IDENTIFIER_SUFFIX_PATTERN = re.compile(r"(?:number|num|no|nr|id)$")


def normalize_header(header: str) -> str:
    text = unicodedata.normalize("NFKC", header).casefold()
    return re.sub(r"\((?:required|optional)\)|[\W_]", "", text)


# Maps a normalised header to its field and its rank among that field's aliases.
ALIAS_INDEX = {
    normalize_header(alias): (field, rank)
    for field, definition in FIELD_DEFINITIONS.items()
    for rank, alias in enumerate([definition.label, *definition.aliases.split(",")])
}
# "Tracking No." is the AWB, but "Customer No." is not the customer's name.
NUMBERED_FIELDS = {ImportField.AWB, ImportField.PHONE, ImportField.AGENT}


def match_header(header: str) -> tuple[ImportField, int] | None:
    """Returns the field that `header` names and the alias's rank; a lower rank is preferred."""
    name = normalize_header(header)
    if name in ALIAS_INDEX:
        return ALIAS_INDEX[name]
    match = ALIAS_INDEX.get(IDENTIFIER_SUFFIX_PATTERN.sub("", name))
    if match and match[0] in NUMBERED_FIELDS:
        return match
    match = ALIAS_INDEX.get(normalize_header(CURRENCY_SUFFIX_PATTERN.sub("", header)))
    return match if match and match[0] is ImportField.COD_AMOUNT else None
