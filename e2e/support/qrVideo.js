import { writeFileSync } from 'node:fs';
import QRCode from 'qrcode';

const FRAME_SIZE = 480;
const MODULE_SIZE = 8;
const LUMA = { black: 16, white: 235 };
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a QR code, which Chromium plays as its camera. */
export function writeQrVideo(filePath, payload) {
  const { modules } = QRCode.create(payload);
  const margin = (FRAME_SIZE - modules.size * MODULE_SIZE) / 2;
  const toModuleIndex = (pixelIndex) => Math.floor((pixelIndex - margin) / MODULE_SIZE);
  const isInside = (moduleIndex) => moduleIndex >= 0 && moduleIndex < modules.size;

  const lumaPlane = Uint8Array.from({ length: FRAME_SIZE ** 2 }, (_, index) => {
    const row = toModuleIndex(Math.floor(index / FRAME_SIZE));
    const column = toModuleIndex(index % FRAME_SIZE);
    return isInside(row) && isInside(column) && modules.get(row, column) ? LUMA.black : LUMA.white;
  });
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420\nFRAME\n`);
  const chromaPlanes = Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA);
  writeFileSync(filePath, Buffer.concat([header, lumaPlane, chromaPlanes]));
}
