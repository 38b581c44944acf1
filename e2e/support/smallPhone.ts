import type { Page } from '@playwright/test';

export const SAFE_AREAS = { top: 47, bottom: 34 };

const FONT_SCALE = 1.5;

/** react-native-safe-area-context reads its insets from the padding of a hidden element. */
function padSafeAreas({ top, bottom }: typeof SAFE_AREAS) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[style*="safe-area-inset-top"] {
    padding-top: ${top}px !important; padding-bottom: ${bottom}px !important }`);
  document.adoptedStyleSheets.push(sheet);
}

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Scales each text as it appears. react-native-web drops a text's limit, so it is read from React. */
function scaleTexts(scale: number) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[data-scaled] {
    font-size: var(--size) !important; line-height: var(--line) !important }`);
  document.adoptedStyleSheets.push(sheet);

  function scaleOf(text: Element): number {
    const [, own] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    let fiber = (own as Fiber | undefined)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    // A text inside another takes its limit.
    return text.matches('span:not([dir])') ? scaleOf(text.parentElement!) : scale;
  }

  new MutationObserver((changes) => {
    for (const { type, target } of changes) {
      if (type === 'attributes') (target as Element).removeAttribute('data-scaled');
    }
    const fresh = document.querySelectorAll<HTMLElement>(
      ':is([dir=auto], [dir=auto] span, input, select):not([data-scaled])',
    );
    const sized = [...fresh].map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, lengths: { '--size': fontSize, '--line': lineHeight } };
    });
    for (const { text, lengths } of sized) {
      for (const [name, length] of Object.entries(lengths)) {
        const px = parseFloat(length) * scaleOf(text);
        text.style.setProperty(name, px ? `${px}px` : length);
      }
      text.setAttribute('data-scaled', '');
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['class'] });
}

/** The narrowest phone, with a notch, a home bar and large text. Call it before the first page. */
export async function emulateSmallPhone(page: Page) {
  await page.setViewportSize({ width: 320, height: 693 });
  await page.addInitScript(padSafeAreas, SAFE_AREAS);
  await page.addInitScript(scaleTexts, FONT_SCALE);
  // react-native-web's `useWindowDimensions` always reports a scale of 1.
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale:1\b/g, `fontScale:${FONT_SCALE}`);
    await route.fulfill({ response, body });
  });
}
