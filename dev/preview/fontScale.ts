import { Dimensions, type TextProps } from 'react-native';

/** The part of React's element record that leads to the props of the enclosing components. */
interface Fiber {
  memoizedProps: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
  return: Fiber | null;
  type: unknown;
}

/** react-native-web drops both scaling props, so they are read from the element's component. */
function readMaxFontScale(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does. Chromium must emulate a mobile device. */
export function simulateFontScale(fontScale: number): void {
  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('div[dir], h1, input, textarea')) {
      const elementScale = Math.min(fontScale, readMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${elementScale * 100}%`);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
