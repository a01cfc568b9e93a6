import { PATTERNS } from '../../content/patterns';
import { PATTERN_ICONS } from './PatternsScreen';

it('has an icon for each pattern', () => {
  expect(Object.keys(PATTERN_ICONS)).toEqual(PATTERNS.map(({ id }) => id));
});
