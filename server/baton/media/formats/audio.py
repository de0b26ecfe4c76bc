"""Converts audio to AAC in MP4, which iOS plays and all three channels accept."""

from array import array
from itertools import pairwise
from pathlib import Path

import av

from baton.media.errors import UnsupportedMediaError
from baton.media.formats.containers import create_mp4, find_audio_stream, open_container
from baton.media.formats.converted_file import ConvertedFile, round_duration

SAMPLE_RATE = 24_000
BIT_RATE = 48_000
WAVEFORM_PEAK_COUNT = 48


def convert_audio(source: Path, output_directory: Path) -> ConvertedFile:
    path = output_directory / "audio.m4a"
    frame_peaks: list[float] = []
    sample_count = 0
    with open_container(source) as container, create_mp4(path) as output:
        input_stream = find_audio_stream(container)
        if input_stream is None:
            raise UnsupportedMediaError("file has no audio stream")
        stream = output.add_stream(
            "aac", SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=BIT_RATE
        )
        resampler = av.AudioResampler("fltp", "mono", SAMPLE_RATE)
        for input_frame in container.decode(input_stream):
            # Recorders leave gaps and overlaps in timestamps, so the samples are counted instead.
            input_frame.pts = None
            for frame in resampler.resample(input_frame):
                frame_peaks.append(measure_peak(frame))
                sample_count += frame.samples
                output.mux(stream.encode(frame))
        if sample_count == 0:
            raise UnsupportedMediaError("audio stream has no samples")
        output.mux(stream.encode(None))

    return ConvertedFile(
        path,
        "audio/mp4",
        duration_sec=round_duration(sample_count / SAMPLE_RATE),
        waveform=build_waveform(frame_peaks),
    )


def measure_peak(frame: av.AudioFrame) -> float:
    samples = array("f", bytes(frame.planes[0]))[: frame.samples]
    # In this argument order, min also replaces NaN.
    return min(1.0, max(map(abs, samples), default=0.0))


def build_waveform(frame_peaks: list[float]) -> list[int]:
    """Reduce to `WAVEFORM_PEAK_COUNT` values, scaled so that the loudest is 100."""
    step = len(frame_peaks) / WAVEFORM_PEAK_COUNT
    bounds = [int(index * step) for index in range(WAVEFORM_PEAK_COUNT + 1)]
    peaks = [max(frame_peaks[start : max(end, start + 1)]) for start, end in pairwise(bounds)]
    loudest_peak = max(peaks) or 1.0
    return [round(100 * peak / loudest_peak) for peak in peaks]
