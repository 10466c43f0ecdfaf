import type { Frame, SourcePhoto } from './scanPhoto';

/** The space around the highlights, as a fraction of their extent. */
const MARGIN_RATIO = 0.14;

function getHighlightBounds(highlights: readonly Frame[]): Frame {
  const left = Math.min(...highlights.map((frame) => frame.left));
  const top = Math.min(...highlights.map((frame) => frame.top));
  const right = Math.max(...highlights.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...highlights.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns where a span of `length` starts: around `center` but inside the photo, or around the photo if it is longer. */
function getSpanStart(center: number, length: number, photoLength: number): number {
  if (length >= photoLength) return (photoLength - length) / 2;
  return Math.min(Math.max(0, center - length / 2), photoLength - length);
}

/**
 * Returns the region to show, in image pixels, with the given `aspectRatio`. It contains the highlights. Without
 * highlights it is the largest region in the middle of the photo.
 */
export function getViewport(photo: Pick<SourcePhoto, 'width' | 'height' | 'highlights'>, aspectRatio: number): Frame {
  const hasHighlights = photo.highlights.length > 0;
  const bounds = hasHighlights ? getHighlightBounds(photo.highlights) : { ...photo, left: 0, top: 0 };
  const width = hasHighlights
    ? Math.max(bounds.width, bounds.height * aspectRatio) * (1 + MARGIN_RATIO)
    : Math.min(photo.width, photo.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: getSpanStart(bounds.left + bounds.width / 2, width, photo.width),
    top: getSpanStart(bounds.top + bounds.height / 2, height, photo.height),
    width,
    height,
  };
}
