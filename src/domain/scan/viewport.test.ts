import { getViewport } from './viewport';

it('is the middle of the photo at full width when there are no highlights', () => {
  expect(getViewport({ width: 1200, height: 1600, highlights: [] }, 2)).toEqual({
    left: 0,
    top: 500,
    width: 1200,
    height: 600,
  });
});

it('surrounds the highlights with a margin', () => {
  const highlights = [
    { left: 100, top: 700, width: 600, height: 50 },
    { left: 300, top: 850, width: 800, height: 50 },
  ];

  expect(getViewport({ width: 1200, height: 1600, highlights }, 2)).toEqual({
    left: expect.closeTo(30),
    top: expect.closeTo(515),
    width: expect.closeTo(1140),
    height: expect.closeTo(570),
  });
});

it('stays inside the photo when the highlights are at its edge', () => {
  const highlights = [{ left: 0, top: 0, width: 600, height: 50 }];

  expect(getViewport({ width: 1200, height: 1600, highlights }, 2)).toMatchObject({ left: 0, top: 0 });
});
