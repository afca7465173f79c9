/** Runs in the page. Returns the style element that scales the text. */
function addScaledTextStyle(textScale) {
  /** A phone limits a text by these props, which React Native for Web does not put in the DOM. */
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = document.querySelectorAll('[dir=auto], [dir=auto] span, [dir=ltr]');
  const rules = [...elements].map((element, index) => {
    const scale = Math.min(textScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = document.createElement('style');
  style.textContent = rules.join('\n');
  return document.head.appendChild(style);
}

/** Runs `task` with the text enlarged as a phone's font size setting would. */
export async function runWithTextScale(page, textScale, task) {
  const style = await page.evaluateHandle(addScaledTextStyle, textScale);
  await task();
  await style.evaluate((element) => element.remove());
}
