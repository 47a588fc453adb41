import {layOutLabels} from './layOutLabels';

const getLabels = (...boxes) =>
  layOutLabels(
    boxes.map(box => ({
      box: {width: 50, height: 50, ...box},
      labelSize: {width: 100, height: 20},
    })),
    {x: 0, y: 0, width: 300, height: 400},
  );

test('a label lies above its box', () => {
  expect(getLabels({x: 40, y: 100})).toMatchObject([{x: 40, y: 77}]);
});

test('a label at the top edge moves below its box', () => {
  expect(getLabels({x: 40, y: 0})).toMatchObject([{x: 40, y: 53}]);
});

test('a label at the right edge moves left', () => {
  expect(getLabels({x: 250, y: 100})).toMatchObject([{x: 200, y: 77}]);
});

test('the label of a box that fills the photo lies inside it', () => {
  expect(getLabels({x: 0, y: 0, width: 300, height: 400})).toMatchObject([
    {x: 0, y: 3},
  ]);
});

test('a label does not cover an earlier one', () => {
  expect(getLabels({x: 40, y: 100}, {x: 60, y: 100})).toMatchObject([
    {y: 77},
    {y: 153},
  ]);
});

test('a label is omitted rather than detached from its box', () => {
  const box = {x: 40, y: 100, height: 20};

  expect(getLabels(box, box, box, box)[3]).toBeNull();
});
