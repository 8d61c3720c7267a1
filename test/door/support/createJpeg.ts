import sharp from 'sharp';

/** A grey JPEG, by default the smallest that is accepted as a face. `noiseSigma` makes it compress badly. */
export function createJpeg({ width = 480, height = 480, noiseSigma = 0 } = {}) {
  const noise = noiseSigma > 0 ? { type: 'gaussian', mean: 128, sigma: noiseSigma } : undefined;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}
