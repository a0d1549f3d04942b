import type { ReactElement } from 'react';
import { Notice } from './Notice';
import type { ScannerProps } from './Scanner.tsx';

async function decode(file: File): Promise<string> {
  const [{ default: jsQR }, picture] = await Promise.all([import('jsqr'), createImageBitmap(file)]);
  const { width, height } = picture;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.drawImage(picture, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data ?? '';
}

export function Scanner({ onScan }: ScannerProps): ReactElement {
  return (
    <Notice icon="scan" title="The preview has no camera" text="Choose a picture of the QR code instead.">
      <input
        type="file"
        accept="image/*"
        aria-label="Picture of a QR code"
        onChange={({ target }) => decode(target.files![0]).then(onScan)}
      />
    </Notice>
  );
}
