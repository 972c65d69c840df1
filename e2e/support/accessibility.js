/**
 * Lists the controls without a role, a label or a 44 pt target, and the text that is under 4.5:1
 * contrast, overflows its container or wraps inside a word.
 * It runs inside the page, so it can use nothing from outside its own body.
 */
function findAccessibilityProblems() {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST = 4.5;
  const OVERFLOW_TOLERANCE = 2;
  // A longer word, such as an email address, may have to wrap.
  const MAX_UNBROKEN_WORD_LENGTH = 12;
  const CONTROL_SELECTOR = `button, a[href], input, textarea, [tabindex="0"], [role="button"],
    [role="link"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="slider"]`;

  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const getLabel = (element) => (element.ariaLabel || element.textContent).trim().slice(0, 40);

  function checkControl(element) {
    const label = getLabel(element);
    const { width, height } = element.getBoundingClientRect();
    const isInlineLink = getComputedStyle(element).display === 'inline';
    const isTooSmall = Math.min(width, height) < MIN_TARGET_SIZE - 0.5 && !isInlineLink;
    return [
      element.matches('div:not([role]), span:not([role])') && `"${label}" has no role`,
      !label && `a control has no label: ${element.outerHTML.slice(0, 80)}`,
      isTooSmall && `"${label}" is ${Math.round(width)} x ${Math.round(height)} pt`,
    ];
  }

  function parseColors(cssValue) {
    return [...cssValue.matchAll(/rgba?\(([^)]+)\)/g)].map(([, channels]) => {
      const [red, green, blue, alpha = 1] = channels.split(',').map(Number);
      return { rgb: [red, green, blue], alpha };
    });
  }

  const blend = ({ rgb, alpha }, below) =>
    rgb.map((channel, index) => channel * alpha + below[index] * (1 - alpha));

  /** The colours that can lie behind `element`: one for each stop of a gradient. */
  function getBackgrounds(element) {
    if (!element) return [[255, 255, 255]];
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    const gradientStops = parseColors(backgroundImage);
    const fills = gradientStops.length > 0 ? gradientStops : parseColors(backgroundColor);
    const backgrounds = getBackgrounds(element.parentElement);
    return fills.flatMap((fill) => backgrounds.map((below) => blend(fill, below)));
  }

  function getLuminance(rgb) {
    const [red, green, blue] = rgb
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function checkContrast(element) {
    const [color] = parseColors(getComputedStyle(element).color);
    const ratios = getBackgrounds(element).map((background) => {
      const luminances = [blend(color, background), background].map(getLuminance);
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    });
    const contrast = Math.min(...ratios);
    const isTooFaint = color.alpha > 0 && contrast < MIN_CONTRAST;
    return isTooFaint && `"${getLabel(element)}" has a contrast of ${contrast.toFixed(2)}`;
  }

  const getTextNodes = (element) =>
    [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

  /** One Range for each match of `pattern` in the element's own text. */
  function findRanges(element, pattern) {
    return getTextNodes(element).flatMap((node) =>
      [...node.data.matchAll(pattern)].map((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range;
      }),
    );
  }

  /**
   * Whether `box` leaves `container` or an ancestor. The search ends at a scroller, and at a view
   * that leaves its parent on purpose, by an absolute position or a negative margin.
   */
  function overflowsContainer(box, container, axis) {
    if (!container) return false;
    const style = getComputedStyle(container);
    if (['auto', 'scroll'].includes(style[`overflow${axis}`])) return false;
    const bounds = container.getBoundingClientRect();
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const overflow = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
    if (overflow > OVERFLOW_TOLERANCE && style.display !== 'contents') return true;
    const isOverlay = style.position === 'absolute' || style.margin.includes('-');
    return !isOverlay && overflowsContainer(box, container.parentElement, axis);
  }

  function checkOverflow(element) {
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    const parts = hasEllipsis ? [element] : findRanges(element, /\S+/g);
    const isOverflowing = parts.some((part) =>
      ['X', 'Y'].some((axis) => overflowsContainer(part.getBoundingClientRect(), element, axis)),
    );
    return isOverflowing && `"${getLabel(element)}" overflows its container`;
  }

  function checkWordBreaks(element) {
    const countLines = (range) => new Set([...range.getClientRects()].map(({ top }) => top)).size;
    return findRanges(element, /[\p{Script=Latin}\d'_@.]+/gu)
      .filter((word) => String(word).length <= MAX_UNBROKEN_WORD_LENGTH && countLines(word) > 1)
      .map((word) => `"${getLabel(element)}" wraps inside "${word}"`);
  }

  const checkText = (element) => [
    checkContrast(element),
    checkOverflow(element),
    ...checkWordBreaks(element),
  ];

  const controls = [...document.querySelectorAll(CONTROL_SELECTOR)].filter(
    (element) => isShown(element) && !element.closest('[aria-hidden="true"]'),
  );
  const texts = [...document.querySelectorAll('body *:not(svg *)')].filter(
    (element) => getTextNodes(element).length > 0 && isShown(element),
  );
  return [...new Set([...controls.flatMap(checkControl), ...texts.flatMap(checkText)])].filter(
    Boolean,
  );
}

module.exports = { findAccessibilityProblems };
