"""The text lengths that each channel accepts."""

from dataclasses import dataclass
from enum import StrEnum

from baton.channels.models import Channel


class TextLengthUnit(StrEnum):
    CHARACTERS = "characters"
    BYTES = "bytes"


@dataclass(frozen=True)
class TextLimits:
    text: int
    # Of an image or video. 0 if the channel has no captions.
    caption: int
    unit: TextLengthUnit

    def measure_length(self, text: str) -> int:
        return len(text.encode()) if self.unit == TextLengthUnit.BYTES else len(text)


TEXT_LIMITS_BY_CHANNEL = {
    Channel.WHATSAPP: TextLimits(text=4096, caption=1024, unit=TextLengthUnit.CHARACTERS),
    Channel.MESSENGER: TextLimits(text=2000, caption=0, unit=TextLengthUnit.CHARACTERS),
    Channel.INSTAGRAM: TextLimits(text=1000, caption=0, unit=TextLengthUnit.BYTES),
}
