import {dependencies} from '../../package.json';
import licenses from './licenses.generated.json';

test('every dependency is in the list that `npm run build:licenses` writes', () => {
  expect(licenses.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
