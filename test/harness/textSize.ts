/** Imitates the text props that react-native-web ignores. They do not reach the DOM, so they are read from the React tree. */
import type {Page} from '@playwright/test';

import {
  DEVICE_CHANGE_EVENT,
  DEVICE_STATE_KEY,
} from '../../dev/fakes/deviceState';

const TEXT_SELECTOR =
  ':is(#root, [role="dialog"]) :is([dir="auto"], span, input, textarea)';

/** Scales present and future text by `fontScale`, within `allowFontScaling` and `maxFontSizeMultiplier`. */
function scaleText(page: Page, fontScale: number) {
  return page.evaluate(
    ({scale, selector}) => {
      const scaledSizes = new WeakMap<Element, string>();

      function getScale(element) {
        const fiberKey = Object.keys(element).find(key =>
          key.startsWith('__reactFiber'),
        );
        for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
          const {allowFontScaling, maxFontSizeMultiplier} =
            fiber.memoizedProps ?? {};
          if (allowFontScaling === false) {
            return 1;
          }
          if (maxFontSizeMultiplier) {
            return Math.min(scale, maxFontSizeMultiplier);
          }
        }
        return scale;
      }

      function scaleChangedElements() {
        const measurements = [
          ...document.querySelectorAll<HTMLElement>(selector),
        ]
          .filter(
            element => scaledSizes.get(element) !== element.style.fontSize,
          )
          .map(element => {
            const {fontSize, lineHeight} = getComputedStyle(element);
            return {element, fontSize, lineHeight, factor: getScale(element)};
          });
        for (const {element, fontSize, lineHeight, factor} of measurements) {
          element.style.fontSize = `calc(${fontSize} * ${factor})`;
          if (!scaledSizes.has(element)) {
            element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
          }
          scaledSizes.set(element, element.style.fontSize);
        }
      }

      scaleChangedElements();
      new MutationObserver(scaleChangedElements).observe(document.body, {
        attributeFilter: ['style'],
        childList: true,
        subtree: true,
      });
    },
    {scale: fontScale, selector: TEXT_SELECTOR},
  );
}

/** Changes the simulated phone's text size: first for layouts that read `fontScale`, then for the rendered text. */
export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(
    async ({key, eventName, changes}) => {
      const state = JSON.parse(sessionStorage[key]);
      sessionStorage[key] = JSON.stringify({...state, ...changes});
      window.dispatchEvent(new Event(eventName));
      // React renders the change before the second frame.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
    {
      key: DEVICE_STATE_KEY,
      eventName: DEVICE_CHANGE_EVENT,
      changes: {fontScale},
    },
  );
  await scaleText(page, fontScale);
}

/** Shrinks truncated text that has `adjustsFontSizeToFit`, down to its `minimumFontScale`. */
export function fitText(page: Page) {
  return page.evaluate(selector => {
    function getTextProps(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey]?.return;
      while (fiber && typeof fiber.type !== 'string') {
        if (fiber.memoizedProps?.adjustsFontSizeToFit) {
          return fiber.memoizedProps;
        }
        fiber = fiber.return;
      }
      return null;
    }

    function isTruncated(element: HTMLElement) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const content = range.getBoundingClientRect();
      const box = element.getBoundingClientRect();
      return content.width > box.width || content.height > box.height * 1.25;
    }

    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const props = getTextProps(element);
      if (!props) {
        continue;
      }
      // `zoom` leaves the font size intact for the page's next variant.
      const minimumZoom = props.minimumFontScale ?? 0.3;
      let zoom = 1;
      element.style.zoom = '';
      while (isTruncated(element) && zoom > minimumZoom) {
        zoom -= 0.02;
        element.style.zoom = String(zoom);
      }
    }
  }, TEXT_SELECTOR);
}
