from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from dev.gateway.modes import GatewayModes


@dataclass(frozen=True)
class CallContext:
    """The transaction of one gateway call, with the time and the modes at its start."""

    connection: AsyncConnection
    now: datetime
    modes: GatewayModes
