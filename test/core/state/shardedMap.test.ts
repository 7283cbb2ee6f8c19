import { ShardedMap } from '../../../src/models/shardedMap';

function applyChanges(
  map: ShardedMap<number>,
  changes: Record<string, number | null>,
) {
  return map.applyChanges(new Map(Object.entries(changes)));
}

// The first two keys share a shard, and the last one is not hexadecimal.
const KEYS = ['1-0af', '2-0af', '3-fff', 'xyz'];
const map = applyChanges(new ShardedMap(), {
  '1-0af': 1,
  '2-0af': 2,
  '3-fff': 3,
  xyz: 4,
});

test('changes replace and delete only their own keys', () => {
  const changed = applyChanges(map, { '1-0af': null, '3-fff': 30 });

  expect(KEYS.map(key => changed.get(key))).toEqual([undefined, 2, 30, 4]);
});

test('changes leave the original map as it was', () => {
  applyChanges(map, { '1-0af': null, '2-0af': 20 });

  expect(KEYS.map(key => map.get(key))).toEqual([1, 2, 3, 4]);
});
