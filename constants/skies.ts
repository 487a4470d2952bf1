/** A dusk from its top to its horizon, then its hills from far to near. */
export const skies = [
  {
    top: '#0D1B2A',
    middle: '#1F4E5F',
    horizon: '#D9B273',
    far: '#436366',
    near: '#163242',
    ground: '#0D1B2A',
  },
  {
    top: '#1A1442',
    middle: '#573A7C',
    horizon: '#E39E8B',
    far: '#77517F',
    near: '#3A285E',
    ground: '#1A1440',
  },
  {
    top: '#0A211C',
    middle: '#1F5C48',
    horizon: '#CBCB8A',
    far: '#4A7A5E',
    near: '#174234',
    ground: '#0B241D',
  },
  {
    top: '#101E48',
    middle: '#35579B',
    horizon: '#B4C8E6',
    far: '#5873A8',
    near: '#24396F',
    ground: '#111D45',
  },
  {
    top: '#2A1030',
    middle: '#75324F',
    horizon: '#F0A572',
    far: '#8C4C5C',
    near: '#4B1F3F',
    ground: '#28102C',
  },
  {
    top: '#071F2E',
    middle: '#136570',
    horizon: '#A9DBC4',
    far: '#3C8383',
    near: '#0F4453',
    ground: '#08222F',
  },
  {
    top: '#1D1830',
    middle: '#63434A',
    horizon: '#F0BE6E',
    far: '#94684F',
    near: '#47303A',
    ground: '#201828',
  },
  {
    top: '#161A3C',
    middle: '#464C8C',
    horizon: '#E7B9CB',
    far: '#736C9F',
    near: '#2F3166',
    ground: '#171939',
  },
  {
    top: '#0B1426',
    middle: '#2C4260',
    horizon: '#E59A74',
    far: '#5B5869',
    near: '#202D47',
    ground: '#0D1526',
  },
] as const;

export type Sky = (typeof skies)[number];

export const lights = {
  moon: '#F5E1A8',
  star: '#F4F1E4',
  lamp: '#F4D587',
  sail: '#EFE6CF',
  blossom: '#F2B8B0',
};
