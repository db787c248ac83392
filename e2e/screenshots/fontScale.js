const STYLE_ELEMENT_ID = 'font-scale';

function addScaleRules({ fontScale, styleElementId }) {
  // react-native-web gives every Text a `dir` attribute. Icons keep their size on a phone.
  const elements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, textarea'),
  ];
  const rules = elements.flatMap((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (fontFamily.includes('MaterialDesignIcons')) {
      return [];
    }
    element.dataset.textIndex = index;
    const scale = length =>
      length.endsWith('px') ? `${parseFloat(length) * fontScale}px` : length;
    return `[data-text-index="${index}"] {
      font-size: ${scale(fontSize)} !important;
      line-height: ${scale(lineHeight)} !important;
    }`;
  });
  const styleElement = document.createElement('style');
  styleElement.id = styleElementId;
  styleElement.textContent = rules.join('\n');
  document.head.append(styleElement);
}

function removeScaleRules(styleElementId) {
  document.getElementById(styleElementId).remove();
  document
    .querySelectorAll('[data-text-index]')
    .forEach(element => delete element.dataset.textIndex);
}

/**
 * Runs `callback` with every font size and line height multiplied by `fontScale`, as a phone's
 * text size setting does. A browser ignores `maxFontSizeMultiplier`, so capped text grows too.
 */
export async function runWithFontScale(page, fontScale, callback) {
  await page.evaluate(addScaleRules, {
    fontScale,
    styleElementId: STYLE_ELEMENT_ID,
  });
  await callback();
  await page.evaluate(removeScaleRules, STYLE_ELEMENT_ID);
}
