import { textVariants } from '../../src/theme/typography';

/** Enlarges text as the phone's text size setting does, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  const rules = Object.values(textVariants).flatMap(
    ({ fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(fontScale, maxScale);
      const selector = `.phone [style*="font-size: ${fontSize}px"]`;
      return [
        `${selector} { font-size: ${fontSize * scale}px !important }`,
        `${selector}[style*="line-height: ${lineHeight}px"] { line-height: ${
          lineHeight * scale
        }px !important }`,
      ];
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      textContent: rules.join('\n'),
    }),
  );
}
