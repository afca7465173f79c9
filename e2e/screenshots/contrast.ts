import sharp from 'sharp';

export const MIN_CONTRAST_RATIO = 4.5;

/** A few outliers, such as a line that crosses a glyph, do not make a text unreadable. */
const IGNORED_PIXEL_FRACTION = 0.05;
const HIDDEN_TEXT_CSS = '* { -webkit-text-fill-color: transparent !important; }';

/** WCAG 2's relative luminance of sRGB channels from 0 to 255. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio([red, green, blue, alpha], background) {
  const foreground = [red, green, blue].map(
    (channel, index) => alpha * channel + (1 - alpha) * background[index],
  );
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Runs in the page. WCAG exempts disabled controls, and a dialog dims the screen beneath it. */
function listTexts() {
  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!node.data.trim() || element.closest('[aria-hidden=true], [aria-disabled=true]')) continue;
    const [red, green, blue, colorAlpha = 1] = getComputedStyle(element)
      .color.match(/[\d.]+/g)
      .map(Number);
    const range = document.createRange();
    range.selectNode(node);
    let { left, top, right, bottom } = range.getBoundingClientRect();
    let alpha = colorAlpha;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { opacity, overflow } = getComputedStyle(ancestor);
      alpha *= Number(opacity);
      if (overflow === 'visible') continue;
      const clip = ancestor.getBoundingClientRect();
      [left, top] = [Math.max(left, clip.left), Math.max(top, clip.top)];
      [right, bottom] = [Math.min(right, clip.right), Math.min(bottom, clip.bottom)];
    }
    if (alpha > 0) {
      texts.push({ text: node.data, color: [red, green, blue, alpha], left, top, right, bottom });
    }
  }
  return texts;
}

async function capturePixels(page, style = '') {
  const png = await page.screenshot({ animations: 'disabled', scale: 'css', style });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x, y) => [...data.subarray(3 * (y * info.width + x)).subarray(0, 3)];
  return { ...info, getPixel };
}

/** Measures every visible text against the pixels behind its glyphs, photos included. */
export async function measureTextContrast(page) {
  const texts = await page.evaluate(listTexts);
  const screen = await capturePixels(page);
  const background = await capturePixels(page, HIDDEN_TEXT_CSS);

  return texts.flatMap(({ text, color, left, top, right, bottom }) => {
    const ratios = [];
    for (let y = Math.max(0, Math.ceil(top)); y < Math.min(screen.height, bottom); y++) {
      for (let x = Math.max(0, Math.ceil(left)); x < Math.min(screen.width, right); x++) {
        const pixel = background.getPixel(x, y);
        const isGlyph = String(pixel) !== String(screen.getPixel(x, y));
        if (isGlyph) ratios.push(getContrastRatio(color, pixel));
      }
    }
    const ratio = ratios.sort((a, b) => a - b)[Math.floor(IGNORED_PIXEL_FRACTION * ratios.length)];
    return ratio === undefined ? [] : [{ text, ratio }];
  });
}
