import type { Size } from '@/core/layout/elements';
import { jsPDF } from 'jspdf';

const PDF_PIXELS_PER_POINT = 300 / 72;

async function rasterizeSvg(svg: Element, { width, height }: Size, mimeType: string): Promise<Uint8Array> {
  const sizedSvg = svg.cloneNode(true) as Element;
  sizedSvg.setAttribute('width', String(width));
  sizedSvg.setAttribute('height', String(height));
  sizedSvg.setAttribute('preserveAspectRatio', 'xMidYMin');
  const image = new Image();
  image.src = URL.createObjectURL(
    new Blob([new XMLSerializer().serializeToString(sizedSvg)], { type: 'image/svg+xml' }),
  );
  await image.decode();
  URL.revokeObjectURL(image.src);

  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: mimeType, quality: 0.92 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Stands in for react-native-view-shot. */
export function captureElement(element: HTMLElement): Promise<Uint8Array> {
  const { width, height } = element.getBoundingClientRect();
  const pixelSize = { width: width * devicePixelRatio, height: height * devicePixelRatio };
  return rasterizeSvg(element.querySelector('svg') as Element, pixelSize, 'image/png');
}

/** Stands in for expo-print. A page cannot call the browser's PDF printer, so each page becomes an image. */
export async function renderImagePdf(html: string, { width, height }: Size): Promise<Uint8Array> {
  const htmlDocument = new DOMParser().parseFromString(html, 'text/html');
  const stylesheet = htmlDocument.querySelector('style') as Element;
  const pdf = new jsPDF({ unit: 'pt' }).deletePage(1);
  for (const svg of htmlDocument.querySelectorAll('svg')) {
    svg.prepend(stylesheet);
    const jpeg = await rasterizeSvg(
      svg,
      { width: width * PDF_PIXELS_PER_POINT, height: height * PDF_PIXELS_PER_POINT },
      'image/jpeg',
    );
    pdf
      .addPage([width, height], width > height ? 'landscape' : 'portrait')
      .addImage(jpeg, 'JPEG', 0, 0, width, height);
  }
  return new Uint8Array(pdf.output('arraybuffer'));
}
