import type {
  AudioPlayer,
  Playback,
  PlaybackRequest,
} from '@core/audio/AudioPlayer';

export class HtmlAudioPlayer implements AudioPlayer {
  startPlayback(request: PlaybackRequest): Playback {
    const audio = new Audio(request.uri);
    audio.onended = request.onEnd;
    audio.onerror = request.onError;
    audio.ontimeupdate = () =>
      request.onProgress({
        positionMs: audio.currentTime * 1000,
        // A file from MediaRecorder declares no duration.
        durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
      });

    const playback: Playback = {
      pause: () => audio.pause(),
      // `play` rejects when a pause interrupts it. Load failures reach `onerror`.
      resume: () => audio.play().catch(() => {}),
      seekTo: positionMs => {
        audio.currentTime = positionMs / 1000;
      },
      setRate: rate => {
        audio.playbackRate = rate;
      },
      stop: () => {
        audio.onended = null;
        audio.onerror = null;
        audio.ontimeupdate = null;
        audio.pause();
      },
    };
    playback.seekTo(request.positionMs);
    playback.setRate(request.rate);
    playback.resume();
    return playback;
  }
}
