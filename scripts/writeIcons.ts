import { chromium } from '@playwright/test';

import { colors } from '@/constants/colors';

import { getLaunchOptions } from './support/chromium';

const ICON_SIZE_PX = 1024;
/** Keeps the motif inside the circle that an Android launcher never masks. */
const ADAPTIVE_SCALE = 0.62;

const YEN_PATH = 'M196 400l62 112l62-112M258 512v118M200 522h116M200 576h116';
const YEN_BOX_PATH = 'M386 292H190a70 70 0 0 0-70 70v300a70 70 0 0 0 70 70h196z';

/** Three digit boxes, reading ¥, 5 and the closing hyphen. */
function createMotif(accentColor: string, lineColor: string, scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <mask id="yen"><rect width="1024" height="1024" fill="white"/><path d="${YEN_PATH}" stroke="black" stroke-width="34"/></mask>
      <g stroke="${lineColor}">
        <path d="M386 303H834a59 59 0 0 1 59 59v300a59 59 0 0 1-59 59H386" stroke-width="22" stroke-linecap="butt"/>
        <path d="M640 303v418" stroke-width="12"/>
        <path d="M566 400H474L464 498H500a66 66 0 0 1 0 132H462" stroke-width="36"/>
        <path d="M718 514h92" stroke-width="36"/>
      </g>
      <path d="${YEN_BOX_PATH}" fill="${accentColor}" mask="url(#yen)"/>
    </g>`;
}

const ICONS = {
  'assets/icon.png': `<rect width="1024" height="1024" fill="${colors.chrome}"/>${createMotif(colors.accent, colors.chromeText, 1)}`,
  'assets/adaptive-icon.png': createMotif(colors.accent, colors.chromeText, ADAPTIVE_SCALE),
  'assets/monochrome-icon.png': createMotif(colors.chromeText, colors.chromeText, ADAPTIVE_SCALE),
};

async function main(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [path, content] of Object.entries(ICONS)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
