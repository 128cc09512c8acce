import type { Page } from '@playwright/test';

interface Fiber {
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean };
  stateNode: unknown;
  return: Fiber;
}

/** Runs in the page. */
function scaleTextElements(fontScale: number) {
  // react-native-web does not pass `maxFontSizeMultiplier` to the DOM, so it is read from React.
  function findMaxScale(element: HTMLElement) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber: Fiber | undefined = fiberEntry?.[1].return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return undefined;
  }

  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    const maxScale = findMaxScale(element);
    if (!maxScale) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.fontSize ??= fontSize;
    element.dataset.lineHeight ??= lineHeight;
    const scale = Math.min(fontScale, maxScale);
    element.style.fontSize = `calc(${element.dataset.fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${element.dataset.lineHeight} * ${scale})`;
  }
}

/** Makes `useWindowDimensions` report the scale of `setFontScale`. Call it before the app loads. */
export function enableFontScaling(page: Page) {
  return page.route('**/_expo/static/js/**', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale??1,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

/** Scales the mounted text as a phone's setting does: each text up to its own limit, and no boxes. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(async (scale) => {
    Object.assign(globalThis, { fontScale: scale });
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }, fontScale);
  await page.evaluate(scaleTextElements, fontScale);
}
