/** A made-up island in the open Atlantic, for trying the app with no download. */
export const SAMPLE_ISLAND = {
  name: 'Sample Island',
  regionId: 'sample-island',
  center: { lat: 44.5, lon: -32.5 },
  /** Shows the whole loop on a phone. */
  zoom: 13,
  /** The region, with the sea round the island. */
  bounds: { s: 44.3, w: -32.8, n: 44.7, e: -32.2 },
  /** In the order in which the loop passes them. Each lies on the trail. */
  spots: {
    village: { name: 'Port Fable', lat: 44.4784, lon: -32.5025 },
    carPark: { name: 'Trailhead', lat: 44.4825, lon: -32.5063 },
    spring: { name: 'Wishing Spring', lat: 44.4919, lon: -32.5101 },
    hut: { name: 'Daydream Hut', lat: 44.504, lon: -32.5076 },
    pass: { name: 'Riddle Pass', lat: 44.5112, lon: -32.5113 },
    summit: { name: 'Tall Tale Peak', lat: 44.513, lon: -32.4943, ele: 1284 },
    viewpoint: { name: 'Mirage Point', lat: 44.4901, lon: -32.4836 },
  },
} as const;
