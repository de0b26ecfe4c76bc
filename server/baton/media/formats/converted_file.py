from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class ConvertedFile:
    path: Path
    mime_type: str
    thumbnail_path: Path | None = None
    width: int | None = None
    height: int | None = None
    duration_sec: int | None = None
    waveform: list[int] | None = None


def round_duration(duration_sec: float) -> int:
    return max(1, round(duration_sec))
