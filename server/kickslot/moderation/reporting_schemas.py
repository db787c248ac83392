from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from kickslot.core.schemas import RequestModel
from kickslot.safety.models import ReportReason, ReportTargetKind


class ReportRequest(RequestModel):
    target_kind: ReportTargetKind
    target_id: UUID
    reason: ReportReason
    note: str = Field(default="", max_length=1000, validate_default=True)

    @field_validator("note")
    @classmethod
    def require_note_for_other_reason(cls, note: str, info: ValidationInfo) -> str:
        if not note and info.data.get("reason") == ReportReason.OTHER:
            raise ValueError("Tell us what's wrong.")
        return note
