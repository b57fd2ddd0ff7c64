import { lab65, type Lab65 } from 'culori';

import { COLOR_KEYS, PALETTE, type ColorKey } from './palette';

/**
 * Fabric shades that people call by each name, in addition to its swatch. Gold and silver are
 * absent: they are finishes, which a color alone does not reveal.
 */
const SHADE_HEXES: Partial<Record<ColorKey, readonly string[]>> = {
  black: ['#0A0A0B', '#181818', '#2E2E30', '#26211F', '#1B1D24', '#35312F'],
  charcoal: ['#414141', '#555555', '#504B49'],
  gray: ['#707072', '#858585', '#B2B2B3', '#8E8A83', '#ABA8A1', '#7C838C'],
  white: ['#E8E8E8', '#D4D4D4', '#DAD7D1', '#D5DAE2', '#DAD6DD'],
  cream: ['#F7F1DE', '#E4DCC5', '#F2E6B8'],
  beige: ['#C8B79E', '#B5A58D', '#DCC7B4', '#A39680'],
  tan: ['#D6A76F', '#C49A6C', '#A67B4F', '#A88C66'],
  brown: ['#3B261D', '#4E382C', '#85552F', '#725A4A', '#86655A', '#2C1B15'],
  burgundy: ['#4A141F', '#5E1A2C', '#841D3D', '#66323B'],
  red: ['#A51C24', '#D81E2C', '#E5443F', '#BE1F3E', '#B04444'],
  pink: ['#F3D3DA', '#D9B8C4', '#C98F96', '#F07CA6', '#E8337F', '#F2867F', '#EDB5A4', '#B86A7E'],
  orange: ['#F26A21', '#F59A3C', '#B9552A', '#F0A070'],
  yellow: ['#F7E03C', '#F3E484', '#CFA52A', '#C4B535', '#A8922A'],
  olive: ['#4C5029', '#3B3D2A', '#85835A', '#5F5F4A', '#7C7A2E'],
  green: ['#1D3F2C', '#2E9A50', '#72B444', '#4F7F3A', '#8FAE8B', '#A9DDBA', '#BBDD66'],
  teal: ['#134A54', '#14998F', '#45BDB8', '#1A6479', '#56898A'],
  lightBlue: ['#8FB4DC', '#7CC3E8', '#93A9C2', '#C3DCEE', '#A8DCE2'],
  blue: ['#1F45B0', '#2F7AD6', '#27428C', '#5C7FA8', '#3E5878', '#1E93CF', '#5B8FDC'],
  navy: ['#141B33', '#1A2456', '#2C3548', '#373F5C', '#1B2638'],
  purple: ['#43245C', '#6A2A80', '#93308A', '#A78BC9', '#C5B3DE', '#552E4E', '#7D6485'],
};

export const REFERENCE_SHADES: readonly { colorKey: ColorKey; shades: Lab65[] }[] =
  COLOR_KEYS.flatMap((colorKey) => {
    const hexes = SHADE_HEXES[colorKey];
    if (!hexes) return [];
    const shades = [PALETTE[colorKey].hex, ...hexes].flatMap((hex) => lab65(hex) ?? []);
    return { colorKey, shades };
  });
