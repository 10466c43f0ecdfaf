import { clampOffset, getZoomedOffset } from './zoom';

describe('clampOffset', () => {
  it('centers a photo that is not zoomed', () => {
    expect(clampOffset(50, 1, 400)).toBe(0);
  });

  it('stops a zoomed photo at its edge', () => {
    expect(clampOffset(-900, 3, 400)).toBe(-400);
  });
});

describe('getZoomedOffset', () => {
  it('does not move a photo that is zoomed at its center', () => {
    expect(getZoomedOffset(0, 200, 2, 400)).toBe(0);
  });

  it('keeps the right edge in position when zooming there', () => {
    expect(getZoomedOffset(0, 400, 2, 400)).toBe(-200);
  });
});
