/** The colors and style that the pictures of one salon share. */
export interface Interior {
  wall: string;
  /** The floor, frames and shelves. */
  trim: string;
  upholstery: string;
  sky: string;
  mirrorShape: 'arch' | 'round' | 'square';
}

export const INTERIORS = {
  oak: {
    wall: '#EADFCE',
    trim: '#B38E66',
    upholstery: '#7A4A2E',
    sky: '#CFE5EE',
    mirrorShape: 'arch',
  },
  indigo: {
    wall: '#2F3E63',
    trim: '#8793B3',
    upholstery: '#E3A94B',
    sky: '#151D38',
    mirrorShape: 'square',
  },
  ember: {
    wall: '#4A3237',
    trim: '#A9784F',
    upholstery: '#D96C45',
    sky: '#221A2C',
    mirrorShape: 'round',
  },
  sage: {
    wall: '#D6E2DA',
    trim: '#8A9C8F',
    upholstery: '#2F3E46',
    sky: '#DDF0F2',
    mirrorShape: 'round',
  },
  harbor: {
    wall: '#DDE8F1',
    trim: '#C9B18E',
    upholstery: '#22407A',
    sky: '#A9D3EE',
    mirrorShape: 'square',
  },
  lavender: {
    wall: '#E2DCE8',
    trim: '#9C90A8',
    upholstery: '#3F3452',
    sky: '#F4DDD5',
    mirrorShape: 'arch',
  },
  matcha: {
    wall: '#DCDBB9',
    trim: '#6F543B',
    upholstery: '#9A3B2E',
    sky: '#E7F0DA',
    mirrorShape: 'square',
  },
  rose: {
    wall: '#F4DEDA',
    trim: '#C79C90',
    upholstery: '#8C3F55',
    sky: '#DCEAF4',
    mirrorShape: 'round',
  },
  citrus: {
    wall: '#F8E9C2',
    trim: '#CC8F5E',
    upholstery: '#2E7069',
    sky: '#B9E2E6',
    mirrorShape: 'arch',
  },
  birch: {
    wall: '#E9EEF0',
    trim: '#CDBFA8',
    upholstery: '#54728A',
    sky: '#D3E2F0',
    mirrorShape: 'round',
  },
} satisfies Record<string, Interior>;
