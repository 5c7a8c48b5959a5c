/** No source file contains this text, which only NativeWind's compiled styles add to a bundle. */
const STYLE_MARKER = '--accent-text';

export function validateStyles(bundle: Buffer, bundlePath: string): void {
  if (!bundle.includes(STYLE_MARKER)) throw new Error(`${bundlePath} lacks the styles: no ${STYLE_MARKER}`);
}
