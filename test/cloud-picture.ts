import sharp from 'sharp';

/** White over the north-western quarter of the world, and transparent elsewhere. */
export const cloudPicture = (width = 2048, height = 1024): Promise<Buffer> =>
  sharp({
    create: {
      width: width / 2,
      height: height / 2,
      channels: 4,
      background: 'white',
    },
  })
    .extend({ right: width / 2, bottom: height / 2, background: '#0000' })
    .png()
    .toBuffer();
