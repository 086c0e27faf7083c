from decimal import Decimal
from typing import Annotated, Any, Self

from pydantic import Field, model_validator

from app.models.enums import PaymentMode, TaskType
from app.schemas.base import Schema
from app.schemas.fields import Awb, Latitude, Longitude, Money, PersonName, Text
from app.schemas.supervisor.base import PatchSchema

MAX_BATCH_SIZE = 5000

Address = Annotated[Text, Field(min_length=1, max_length=500)]
Phone = Annotated[Text, Field(max_length=40)]
PieceCount = Annotated[int, Field(ge=1, le=9999)]
WeightKg = Annotated[float, Field(ge=0, le=100_000)]


class TaskUpdateRequest(PatchSchema):
    """`paymentMode` follows from `codAmount` when it is omitted."""

    nullable_fields = frozenset({"lat", "lng"})

    consignee_name: PersonName | None = None
    phone: Phone | None = None
    address: Address | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    pieces: PieceCount | None = None
    weight_kg: WeightKg | None = None
    payment_mode: PaymentMode | None = None
    cod_amount: Money | None = None

    @model_validator(mode="after")
    def check_field_pairs(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        if self.payment_mode is PaymentMode.COD and not self.cod_amount:
            raise ValueError("codAmount must be above 0 when paymentMode=COD")
        if self.payment_mode is PaymentMode.PREPAID and self.cod_amount:
            raise ValueError("codAmount must be 0 when paymentMode=PREPAID")
        return self

    def get_changed_columns(self) -> dict[str, Any]:
        columns = super().get_changed_columns()
        if "lat" in columns or "lng" in columns:
            columns |= {"lat": self.lat, "lng": self.lng}
        if "payment_mode" in columns or "cod_amount" in columns:
            columns |= self.get_payment_columns()
        return columns

    def get_payment_columns(self) -> dict[str, Any]:
        payment_mode = PaymentMode.COD if self.cod_amount else PaymentMode.PREPAID
        return {"cod_amount": self.cod_amount or Decimal(0), "payment_mode": payment_mode}


class TaskInput(TaskUpdateRequest):
    """A shipment from an order system or a manifest, identified by `awb` and `type`."""

    nullable_fields = frozenset()

    awb: Awb
    type: TaskType = TaskType.DELIVERY
    consignee_name: PersonName
    address: Address

    @property
    def key(self) -> tuple[str, TaskType]:
        return self.awb, self.type

    def get_initial_columns(self) -> dict[str, Any]:
        """Returns the columns of a new task, with a default for each omitted field."""
        return {
            "awb": self.awb,
            "type": self.type,
            "consignee_name": self.consignee_name,
            "phone": self.phone or "",
            "address": self.address,
            "lat": self.lat,
            "lng": self.lng,
            "pieces": self.pieces or 1,
            "weight_kg": self.weight_kg or 0.0,
            **self.get_payment_columns(),
        }


class TaskBatchRequest(Schema):
    tasks: list[TaskInput] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
    update_existing: bool = Field(
        default=True, description="When false, an existing task is skipped as ALREADY_EXISTS."
    )
