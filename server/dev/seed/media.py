"""A drawn photo and a synthesized recording for the demo conversations."""

import math
import wave
from array import array
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from PIL import Image, ImageDraw

from baton.media.actions import create_uploaded_media
from baton.media.models import Media, MediaKind

RECEIPT_LINES = [("Cleaning", "180.00"), ("X-ray", "60.00"), ("Fluoride", "40.00")]
SAMPLE_RATE_HZ = 8000
NOTE_FREQUENCIES_HZ = [262, 330, 392, 523, 440, 392, 294, 262]
PEAK_AMPLITUDE = 12000


def write_receipt_photo(path: Path) -> None:
    image = Image.new("RGB", (960, 720), "lightsteelblue")
    drawing = ImageDraw.Draw(image)
    drawing.rounded_rectangle((230, 70, 730, 650), radius=16, fill="white")
    drawing.text((480, 150), "AURORA CLINIC", fill="black", anchor="mm", font_size=44)
    drawing.line((280, 220, 680, 220), fill="lightgray", width=3)
    for index, (label, amount) in enumerate([*RECEIPT_LINES, ("Total", "280.00")]):
        top = 270 + index * 85
        drawing.text((280, top), label, fill="dimgray", font_size=36)
        drawing.text((680, top), amount, fill="black", anchor="ra", font_size=36)
    image.save(path, "JPEG")


def write_melody_recording(path: Path) -> None:
    sample_times_sec = [index / SAMPLE_RATE_HZ for index in range(SAMPLE_RATE_HZ)]
    samples = [
        round(PEAK_AMPLITUDE * (1 - time_sec) * math.sin(math.tau * frequency_hz * time_sec))
        for frequency_hz in NOTE_FREQUENCIES_HZ
        for time_sec in sample_times_sec
    ]
    with wave.open(str(path), "wb") as recording:
        recording.setnchannels(1)
        recording.setsampwidth(2)
        recording.setframerate(SAMPLE_RATE_HZ)
        recording.writeframes(array("h", samples))


def create_sample_media(business_id: UUID, kind: MediaKind) -> Media:
    write_file = write_receipt_photo if kind == MediaKind.IMAGE else write_melody_recording
    with TemporaryDirectory() as directory:
        path = Path(directory) / "sample"
        write_file(path)
        return create_uploaded_media(business_id, path)
