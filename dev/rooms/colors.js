export const WHITE = '#fbf7f0';
export const INK = '#2b3038';
export const OAK = '#c8955f';
export const WALNUT = '#86563a';
export const BRASS = '#d3a653';
export const CLAY = '#c9704f';
export const NAVY = '#34526f';
