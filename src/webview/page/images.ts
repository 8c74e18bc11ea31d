import { postToHost } from './bridge';
import type { ChapterView } from './ChapterView';
import { findBackgrounds, isFixedPage } from './fixedPages';

function findImages(view: ChapterView) {
  return view.index.items.flatMap(({ node, start }) =>
    node instanceof HTMLImageElement && node.dataset.image
      ? { image: node, imagePath: node.dataset.image, textOffset: start }
      : [],
  );
}

function findBackgroundImages(view: ChapterView) {
  return view.index.items.flatMap(({ node, start }) =>
    isFixedPage(node)
      ? findBackgrounds(node).map((entry) => ({ ...entry, textOffset: start }))
      : [],
  );
}

/** Has an entry for each view whose images were requested. */
const backgroundsByView = new WeakMap<ChapterView, ReturnType<typeof findBackgroundImages>>();

/** Asks the host once for a chapter's images, starting with those nearest to `textOffset`. */
export function requestImages(view: ChapterView, textOffset: number): void {
  if (backgroundsByView.has(view)) return;
  const backgrounds = findBackgroundImages(view);
  backgroundsByView.set(view, backgrounds);
  const getDistance = (image: { textOffset: number }) => Math.abs(image.textOffset - textOffset);
  const images = [...findImages(view), ...backgrounds].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const imagePaths = [...new Set(images.map(({ imagePath }) => imagePath))];
  if (imagePaths.length > 0) postToHost({ type: 'imagesRequested', imagePaths });
}

/** Calls `onResized` for each image that has taken its size, or fallen back to its description. */
export function setImageSource(
  view: ChapterView,
  { imagePath, dataUri }: { imagePath: string; dataUri: string | null },
  onResized: () => void,
): void {
  for (const background of backgroundsByView.get(view) ?? []) {
    if (dataUri && background.imagePath === imagePath) {
      background.element.style.backgroundImage = `url("${dataUri}")`;
    }
  }
  for (const { image } of findImages(view).filter((entry) => entry.imagePath === imagePath)) {
    if (image.dataset.state) continue;
    image.dataset.state = 'loading';
    image.decoding = 'async';
    image.onload = () => {
      image.dataset.state = 'loaded';
      image.style.setProperty('--aspect-ratio', String(image.naturalWidth / image.naturalHeight));
      onResized();
    };
    image.onerror = () => {
      image.dataset.state = 'missing';
      onResized();
    };
    image.src = dataUri ?? 'data:,';
  }
}
