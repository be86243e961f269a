import { drawRoom } from './drawRoom';
import type { RoomImage } from './projection';
import type { RoomView } from './views';

const JPEG_QUALITY = 0.9;

addEventListener('message', ({ data }: MessageEvent<{ view: RoomView; image: RoomImage }>) => {
  const canvas = new OffscreenCanvas(0, 0);
  drawRoom(canvas, data.view, data.image);
  canvas
    .convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
    .then(postMessage, reportError);
});
