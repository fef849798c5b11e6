import { findForbiddenSources } from './findForbiddenSources';

it.each(['/dev/fakes/fakeBilling.ts', '/node_modules/@expo/vector-icons/Fonts/Entypo.ttf'])(
  'reports %s',
  (source) => {
    expect(findForbiddenSources(['/index.tsx', source])).toEqual([source]);
  }
);

it.each(['/src/platform/device.ts', '/node_modules/a/dev/b.js', '/assets/fonts/Nunito-Bold.ttf'])(
  'accepts %s',
  (source) => {
    expect(findForbiddenSources(['/index.tsx', source])).toEqual([]);
  }
);

it('throws when the paths are not relative to the project root', () => {
  expect(() => findForbiddenSources(['/home/app/index.tsx'])).toThrow('must include /index.tsx');
});
