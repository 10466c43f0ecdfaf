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

/**
 * Returns the region to show, in image pixels, with the given `aspectRatio`. It is centered on the highlights, or
 * contains the whole photo when there are none. It can extend past the photo's edges.
 */
export function getViewport(photo: Pick<SourcePhoto, 'width' | 'height' | 'highlights'>, aspectRatio: number): Frame {
  const hasHighlights = photo.highlights.length > 0;
  const bounds = hasHighlights ? getHighlightBounds(photo.highlights) : { ...photo, left: 0, top: 0 };
  const width = Math.max(bounds.width, bounds.height * aspectRatio) * (hasHighlights ? 1 + MARGIN_RATIO : 1);
  const height = width / aspectRatio;
  return {
    left: bounds.left + (bounds.width - width) / 2,
    top: bounds.top + (bounds.height - height) / 2,
    width,
    height,
  };
}
