import { random } from 'lodash';

import { getCompressedPhotoSize, PHOTO_JPEG_QUALITY } from '@/device/photoSize';
import type { ImageFile } from '@/device/types';

import { pickFile } from './browserFiles';

function drawJpeg(
  { width, height }: { width: number; height: number },
  draw: (context: CanvasRenderingContext2D) => void,
): ImageFile {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  draw(canvas.getContext('2d')!);
  return { uri: canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY), width, height };
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** A different young tree on every call. */
export function drawTreePhoto(): ImageFile {
  return drawJpeg({ width: 900, height: 1200 }, (context) => {
    const background = context.createLinearGradient(0, 0, 0, 1200);
    background.addColorStop(0, '#9cc9ea');
    background.addColorStop(0.62, '#e6f0e4');
    background.addColorStop(0.64, '#9db56c');
    background.addColorStop(1, '#7a6244');
    context.fillStyle = background;
    context.fillRect(0, 0, 900, 1200);
    context.fillStyle = '#5d4630';
    context.fillRect(438, 480, 24, 520);
    for (let leafIndex = 0; leafIndex < 260; leafIndex += 1) {
      const angle = random(2 * Math.PI);
      const radius = 230 * Math.sqrt(Math.random());
      context.fillStyle = `hsl(${random(95, 130)} 45% ${random(24, 46)}%)`;
      context.beginPath();
      context.ellipse(
        450 + radius * Math.cos(angle),
        480 + radius * Math.sin(angle),
        44,
        18,
        angle,
        0,
        2 * Math.PI,
      );
      context.fill();
    }
  });
}

export async function pickPhoto(): Promise<ImageFile | null> {
  const file = await pickFile('image/*');
  if (!file) return null;
  const { src, width, height } = await loadImage(URL.createObjectURL(file));
  return { uri: src, width, height };
}

export async function compressPhoto({ uri }: ImageFile): Promise<ImageFile> {
  const image = await loadImage(uri);
  const size = getCompressedPhotoSize(image);
  return drawJpeg(size, (context) => context.drawImage(image, 0, 0, size.width, size.height));
}
