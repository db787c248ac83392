from kickslot.core.schemas import ResponseModel


class PlayerBlockResponse(ResponseModel):
    """Whether the caller blocked the player. The reverse is never revealed."""

    is_blocked: bool
