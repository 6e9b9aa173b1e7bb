const MARGIN = 44;

/**
 * Returns the scroll offset nearest to `viewport.offset` at which `target`, `{ top, height }` in
 * content coordinates, is visible with a margin.
 */
export function getRevealOffset(target, viewport) {
  const margin = Math.max(0, Math.min(MARGIN, (viewport.height - target.height) / 2));
  const minOffset = target.top + target.height + margin - viewport.height;
  const maxOffset = target.top - margin;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
}

/** Returns "up" or "down" if part of `target` is outside `viewport` on that side, or else null. */
export function getRevealDirection(target, viewport) {
  if (target.top < viewport.offset) return 'up';
  return target.top + target.height > viewport.offset + viewport.height ? 'down' : null;
}
