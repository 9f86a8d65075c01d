import { frameRegion } from './photoFraming';

const frame = { width: 360, height: 160 };
const photo = { width: 1000, height: 1000 };

test('a field is enlarged to a readable line and brought to the middle', () => {
  const { scale, x, y } = frameRegion(frame, photo, 0, { x: 0.55, y: 0.69, width: 0.1, height: 0.02 });
  expect([scale * 20, x, y].map(Math.round)).toEqual([18, -90, -180]);
});

test('a sideways photo is framed as it will be once turned upright', () => {
  const { scale, x, y } = frameRegion(frame, photo, 90, { x: 0.59, y: 0.65, width: 0.02, height: 0.1 });
  expect([scale * 20, x, y].map(Math.round)).toEqual([18, 180, -90]);
});

test("a field in a corner comes to mid-height, but never pulls the photo's side into the frame", () => {
  const { x, y } = frameRegion(frame, photo, 0, { x: 0, y: 0, width: 0.1, height: 0.02 });
  expect([x, y].map(Math.round)).toEqual([270, 441]);
});
