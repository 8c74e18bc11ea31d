import { postToHost } from './bridge';
import type { ChapterView } from './ChapterView';

function findImages(view: ChapterView) {
  return view.index.items.flatMap(({ node, start }) =>
    node instanceof HTMLImageElement && node.dataset.image
      ? { image: node, imagePath: node.dataset.image, textOffset: start }
      : [],
  );
}

const requestedViews = new WeakSet<ChapterView>();

/** Asks the host once for a chapter's images, starting with those nearest to `textOffset`. */
export function requestImages(view: ChapterView, textOffset: number): void {
  if (requestedViews.has(view)) return;
  requestedViews.add(view);
  const getDistance = (image: { textOffset: number }) => Math.abs(image.textOffset - textOffset);
  const images = findImages(view).sort((first, second) => getDistance(first) - getDistance(second));
  const imagePaths = [...new Set(images.map(({ imagePath }) => imagePath))];
  if (imagePaths.length > 0) postToHost({ type: 'imagesRequested', imagePaths });
}

/** Calls `onResized` for each image that has taken its size, or fallen back to its description. */
export function setImageSource(
  view: ChapterView,
  { imagePath, dataUri }: { imagePath: string; dataUri: string | null },
  onResized: () => void,
): void {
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
