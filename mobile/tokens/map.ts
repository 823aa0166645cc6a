const light = {
  land: '#F7F8FA',
  /** Lies over the shaded areas, which show faintly through it. */
  sea: 'rgba(210, 227, 240, 0.88)',
  border: 'rgba(100, 116, 139, 0.22)',
  track: 'rgba(100, 116, 139, 0.36)',
  area: 'rgba(29, 97, 231, 0.15)',
  areaEdge: 'rgba(29, 97, 231, 0.5)',
  band: 'rgba(29, 97, 231, 0.09)',
  bandPinEdge: '#5B8DEF',
  pinEdge: '#FFFFFF',
  stationName: '#586171',
  schoolName: '#173F94',
  halo: 'rgba(255, 255, 255, 0.92)',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#121317',
  sea: 'rgba(11, 24, 39, 0.92)',
  border: 'rgba(161, 170, 190, 0.2)',
  track: 'rgba(161, 170, 190, 0.26)',
  area: 'rgba(72, 133, 255, 0.2)',
  areaEdge: 'rgba(127, 176, 255, 0.55)',
  band: 'rgba(72, 133, 255, 0.13)',
  bandPinEdge: '#7FB0FF',
  pinEdge: '#A9C7FF',
  stationName: '#B4B8C4',
  schoolName: '#BFD7FF',
  halo: 'rgba(16, 18, 24, 0.9)',
};

export const mapColors = { light, dark };

/** In points. Marks keep their size at every zoom and text size, since their places are worked out from it. */
export const mapSize = {
  dot: 8,
  pin: 24,
  chosenPin: 34,
  /** The point under the chosen pin. */
  pointer: 7,
  home: 30,
  heart: 16,
  edge: 1.5,
  name: 11,
  halo: 3,
  track: 0.8,
  nearTrack: 1.8,
  station: 6,
  route: 4.5,
  routeCasing: 8,
} as const;
