import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const font = (name) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/noto-sans/${name}/NotoSans_${name}.ttf`));

/** Gives the pages of a context a text size that can be set, and the same font on every machine. */
export async function prepareText(context) {
  const fonts = { 400: font('400Regular').toString('base64'), 600: font('600SemiBold').toString('base64') };
  await context.addInitScript((fonts) => {
    // The first name in react-native-web's list that a page can define.
    for (const [weight, data] of Object.entries(fonts))
      document.fonts.add(new FontFace('Segoe UI', Uint8Array.fromBase64(data), { weight }));

    // Metro defines each module through `__d`. One of them is react-native-web's Dimensions.
    let define;
    Object.defineProperty(window, '__d', {
      set: (original) => (define = original),
      get: () =>
        define &&
        ((factory, id, ...rest) => {
          if (!window.dimensions && String(factory).includes('No dimension set for key'))
            window.dimensions = () => window.__r(id).default;
          define(factory, id, ...rest);
        }),
    });
  }, fonts);
}

/**
 * Does what a phone does and react-native-web does not: reports `fontScale`, and multiplies each text's size and line
 * height by it, up to that text's `maxFontSizeMultiplier`. It holds for what is drawn now.
 */
export async function setTextSize(page, scale) {
  await page.evaluate(async (scale) => {
    // Each resize makes the dimensions anew, and React draws them only after this listener.
    window.scaling?.remove();
    window.scaling = window.dimensions().addEventListener('change', ({ window }) => (window.fontScale = scale));
    visualViewport.dispatchEvent(new Event('resize'));
    document.getElementById('text-size')?.remove();
    if (scale === 1) return;
    await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));

    function limitOf(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))].return;
      for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')].filter(
      (text) => !text.closest('[inert]'),
    );
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const grown = (size) => (size === 'normal' ? size : `${parseFloat(size) * Math.min(scale, limitOf(text))}px`);
      return `font-size: ${grown(fontSize)} !important; line-height: ${grown(lineHeight)} !important`;
    });
    texts.forEach((text, index) => (text.dataset.size = sizes[index]));
    const textContent = [...new Set(sizes)].map((size) => `[data-size="${size}"] { ${size} }`).join('\n');
    document.head.append(Object.assign(document.createElement('style'), { id: 'text-size', textContent }));
  }, scale);
}
