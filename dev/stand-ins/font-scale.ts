/** Emulates the phone's text size setting, which react-native-web ignores. */
import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

/** A nested `Text` is a span, and inherits its size unless it has one of its own. */
const TEXT_SELECTOR = 'div[dir], h1[dir], h2[dir], a[dir], [dir] span, input, textarea';
const MIN_FIT_RATIO = 0.5;
const FIT_STEP = 0.05;

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

let fontScale = 1;
const styleSheet = new CSSStyleSheet();
document.adoptedStyleSheets = [styleSheet];

// Listeners share the event's object, and this one is the first.
Dimensions.addEventListener('change', ({ window }: { window: ScaledSize }) =>
  Object.assign(window, { fontScale }),
);

/** Returns the props of the components that rendered `element`, since the DOM receives none about scaling. */
function getTextProps(element: Element): TextProps {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  let props: TextProps = {};
  for (let node = fiber?.return; node && !(node.stateNode instanceof Element); node = node.return) {
    props = { ...node.memoizedProps, ...props };
  }
  return props;
}

function getMultiplier({ allowFontScaling, maxFontSizeMultiplier }: TextProps): number {
  return allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
}

/** `scrollWidth` is rounded, and misses an overflow of less than a pixel, which still draws an ellipsis. */
function isTruncated(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  const overflow = range.getBoundingClientRect().width - element.getBoundingClientRect().width;
  return element.scrollWidth > element.clientWidth || overflow > 0.02;
}

function shrinkToFit(element: HTMLElement, style: CSSStyleDeclaration): void {
  const fontSize = parseFloat(style.fontSize);
  for (let ratio = 1; ratio >= MIN_FIT_RATIO && isTruncated(element); ratio -= FIT_STEP) {
    style.setProperty('font-size', `${fontSize * ratio}px`, 'important');
  }
}

/** Takes effect in `useWindowDimensions` at the next resize, and in the DOM at the next `scaleText`. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  styleSheet.replaceSync('');
}

/** Scales the text that is now in the DOM. */
export function scaleText(): void {
  styleSheet.replaceSync('');
  const texts = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))
    .filter((element) => element.checkVisibility())
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: getTextProps(element) };
    });
  document.querySelectorAll('[data-text-index]').forEach((node) => node.removeAttribute('data-text-index'));
  const rules = texts.map(({ element, fontSize, lineHeight, props }, index) => {
    element.dataset.textIndex = String(index);
    const multiplier = getMultiplier(props);
    // `calc` rejects a line height of `normal`, which follows the font size by itself.
    return `[data-text-index="${index}"] {
      font-size: ${parseFloat(fontSize) * multiplier}px !important;
      line-height: calc(${lineHeight} * ${multiplier}) !important;
    }`;
  });
  styleSheet.replaceSync(rules.join('\n'));
  texts.forEach(({ element, props }, index) => {
    if (props.adjustsFontSizeToFit) shrinkToFit(element, (styleSheet.cssRules[index] as CSSStyleRule).style);
  });
}
