import {getThumbnailHeight} from '@features/media/services/getThumbnailHeight';
import {resampleWaveform} from '@features/media/services/waveform';
import {
  constrainZoom,
  INITIAL_ZOOM,
  scaleZoom,
} from '@features/media/services/zoom';

it.each([
  [{width: 1000, height: 1000}, 220],
  [{width: 100, height: 4000}, 280],
  [{width: 4000, height: 100}, 124],
  [{width: null, height: null}, 220],
])('gives a thumbnail of %j the height %d', (dimensions, expected) => {
  expect(getThumbnailHeight(dimensions)).toBe(expected);
});

it.each([
  [[1, 2, 4, 3], 2, [50, 100]],
  [[1, 2], 4, [50, 50, 100, 100]],
  [[], 2, [0, 0]],
])('resamples %j to %d peaks', (samples, peakCount, expected) => {
  expect(resampleWaveform(samples, peakCount)).toEqual(expected);
});

describe('zoom', () => {
  it('keeps the focused point in position', () => {
    expect(scaleZoom(INITIAL_ZOOM, 2, {x: 100, y: -50})).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  it.each([
    [0.2, 1],
    [40, 5],
  ])('limits a factor of %d to the scale %d', (factor, expected) => {
    expect(scaleZoom(INITIAL_ZOOM, factor, {x: 0, y: 0}).scale).toBe(expected);
  });

  it('stops a pan at the edges of the photo', () => {
    const photo = {width: 2000, height: 1000};
    const viewport = {width: 400, height: 800};

    const zoom = constrainZoom({scale: 2, x: 900, y: 900}, photo, viewport);

    expect(zoom).toEqual({scale: 2, x: 200, y: 0});
  });
});
