// A default import works with both builds of the package. Its `require` result differs by build.
import defaultFontkit from '@pdf-lib/fontkit';

export const fontkit = defaultFontkit;
