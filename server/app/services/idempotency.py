from dataclasses import dataclass
from typing import Generic, TypeVar

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, slots=True)
class Receipt(Generic[ResultT]):
    """The result of an idempotent request. For a replay it is the first request's result."""

    result: ResultT
    is_replay: bool
