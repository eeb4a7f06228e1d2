import { PDFiumLibrary } from '@hyzyla/pdfium';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { PNG } from 'pngjs';

const MM_PER_POINT = 25.4 / 72;
const pdfium = PDFiumLibrary.init();

export function readZip(bytes) {
  return Object.entries(unzipSync(bytes)).map(([fileName, content]) => ({
    fileName,
    bytes: Buffer.from(content),
  }));
}

export function readCsv(bytes) {
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

export async function readPdf(bytes) {
  const pdf = await (await pdfium).loadDocument(bytes);
  return [...pdf.pages()].map((page) => {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return {
      sizeMm: [originalWidth, originalHeight].map((points) => Math.round(points * MM_PER_POINT)),
      text: page.getText(),
    };
  });
}

/** Returns an RGBA bitmap of one page. */
export async function rasterizePdf(bytes, pixelsPerMm, pageIndex = 0) {
  const pdf = await (await pdfium).loadDocument(bytes);
  const page = pdf.getPage(pageIndex);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const [width, height] = [originalWidth, originalHeight].map((points) =>
    Math.round(points * MM_PER_POINT * pixelsPerMm),
  );
  return page.render({ width, height, render: 'bitmap' });
}

/** Returns the RGBA bitmap, and its physical size by the file's pHYs chunk. */
export function readPng(bytes) {
  const bitmap = PNG.sync.read(bytes);
  const pixelsPerMm = bytes.readUInt32BE(bytes.indexOf('pHYs') + 4) / 1000;
  return {
    ...bitmap,
    pixelsPerMm,
    sizeMm: [bitmap.width, bitmap.height].map((pixels) => Math.round(pixels / pixelsPerMm)),
  };
}

/** Opens an SVG with Chromium's XML parser. A slip's text lines are read from their labels. */
export function readSvg(page, bytes) {
  return page.evaluate((source) => {
    const svg = new DOMParser().parseFromString(source, 'image/svg+xml').documentElement;
    if (svg.querySelector('parsererror')) throw new Error(svg.textContent);
    return {
      sizeMm: ['width', 'height'].map((name) => parseFloat(svg.getAttribute(name))),
      slips: [...svg.querySelectorAll('.page > g')].map((slip) =>
        [...slip.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
      ),
    };
  }, bytes.toString());
}
