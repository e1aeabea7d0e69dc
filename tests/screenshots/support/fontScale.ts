// Emulates a phone's text size setting, which react-native-web ignores. Each function that takes no
// `page` runs inside the page, so it can refer to nothing else in this file.
import type { Page } from '@playwright/test';
import type { Dimensions, TextProps } from 'react-native';

type ModuleFactory = (...parameters: { exports?: { default?: Dimensions } }[]) => void;
type DefineModule = (factory: ModuleFactory, ...parameters: unknown[]) => void;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

declare global {
  var emulatedFontScale: number | undefined;
}

/** An init script: makes `Dimensions` report `emulatedFontScale` from the next resize on. */
export function installFontScaleEmulation() {
  const MODULE_PARAMETER_INDEX = 4;
  let defineModule: DefineModule;

  const defineObservedModule: DefineModule = (factory, ...parameters) => {
    if (!String(factory).includes('Dimensions cannot be set in the browser')) {
      return defineModule(factory, ...parameters);
    }
    const dimensionsFactory: ModuleFactory = (...factoryParameters) => {
      factory(...factoryParameters);
      const dimensions = factoryParameters[MODULE_PARAMETER_INDEX]?.exports?.default;
      dimensions?.addEventListener('change', ({ window }) => {
        window.fontScale = globalThis.emulatedFontScale ?? 1;
      });
    };
    defineModule(dimensionsFactory, ...parameters);
  };

  // A Metro bundle registers each of its modules through the global `__d`.
  Object.defineProperty(globalThis, '__d', {
    get: () => defineObservedModule,
    set: (value: DefineModule) => (defineModule = value),
  });
}

/** Multiplies the font size and line height of each mounted text, within the limits of its props. */
function scaleMountedText() {
  const ANIMATION_ID = 'fontScale';
  const fontScale = globalThis.emulatedFontScale ?? 1;

  function getInheritedProp<Name extends keyof TextProps>(element: Element, name: Name) {
    const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (let node: Fiber | null = fiber; node; node = node.return) {
      if (node.memoizedProps?.[name] !== undefined) return node.memoizedProps[name];
    }
    return undefined;
  }

  function getScaledStyle(element: Element): Keyframe {
    const isScalable = getInheritedProp(element, 'allowFontScaling') ?? true;
    const limit = getInheritedProp(element, 'maxFontSizeMultiplier') || Infinity;
    const multiplier = isScalable ? Math.min(fontScale, limit) : 1;
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  // A filling animation overrides a style without changing the attributes that React owns.
  for (const animation of document.getAnimations()) {
    if (animation.id === ANIMATION_ID) animation.cancel();
  }
  if (fontScale === 1) return;
  const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] *, input, textarea');
  const styles = Array.from(elements, (element) => [element, getScaledStyle(element)] as const);
  for (const [element, style] of styles) {
    element.animate([style], { id: ANIMATION_ID, fill: 'forwards' });
  }
}

const LAYOUT_PASS_COUNT = 3;
const LAYOUT_DURATION_MS = 120;

export async function setFontScale(page: Page, fontScale: number) {
  const previousFontScale = await page.evaluate(() => globalThis.emulatedFontScale ?? 1);
  if (fontScale === 1 && previousFontScale === 1) return;

  await page.evaluate((value) => {
    globalThis.emulatedFontScale = value;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  // A virtualized list mounts other rows after each change of layout.
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass += 1) {
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.evaluate(scaleMountedText);
  }
}
