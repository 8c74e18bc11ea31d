export function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

/** Each paragraph is unique, and starts with `Entry N`. */
export function createParagraphs(paragraphCount, firstNumber = 1) {
  return Array.from(
    { length: paragraphCount },
    (_, index) =>
      `<p>Entry ${firstNumber + index} of the harbour log records <i>a falling glass</i>, a westerly swell and ${'several more '.repeat(index % 4)}boats returning <b>before dusk</b>.</p>`,
  ).join('\n');
}

/** Describes a book with one chapter for each of `chapterHtmls`. */
export function describeBook(...chapterHtmls) {
  return { chapters: chapterHtmls.map((html, index) => ({ title: `Chapter ${index + 1}`, html })) };
}

export function createSvgImage(width, height, color = 'red') {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" fill="${color}"/></svg>`;
}
