import { clusterHotels } from './cluster-hotels';

const VIEWS = [
  ['west', 121.3],
  ['east', 121.5],
  ['nearEast', 121.48],
].map(([id, longitude]) => ({
  id,
  offer: { details: { hotel: { coordinates: { latitude: 31.2, longitude } } } },
}));

test.each([
  [390, [['west'], ['east', 'nearEast']]],
  [2000, [['west'], ['east'], ['nearEast']]],
])('on a map %i wide, the hotels that share a pin are %j', (width, expectedIds) => {
  const clusters = clusterHotels(VIEWS, { width, height: 400 });

  expect(clusters.map((cluster) => cluster.map((view) => view.id))).toEqual(expectedIds);
});
