import { describe, expect, it } from 'vitest';

import { countriesWhereFree, freeFromOf, isFreeIn } from '../copyright';

const baroja = freeFromOf({ died: 1956, published: 1911 });

describe('copyright', () => {
  it.each([
    ['US', 2007],
    ['PR', 2007],
    ['GB', 2027],
    ['JM', 2027],
    ['GT', 2032],
    ['ES', 2037],
    ['CO', 2037],
    ['MX', 2057],
    ['ZZ', 2057],
    [null, 2057],
  ])('frees Baroja in %s from %i', (country, year) => {
    expect(isFreeIn(baroja, country, year - 1)).toBe(false);
    expect(isFreeIn(baroja, country, year)).toBe(true);
  });

  it('leaves free in Mexico what was free before its term grew', () => {
    expect(isFreeIn(freeFromOf({ died: 1937, published: 1917 }), 'MX', 2027)).toBe(true);
  });

  it('gives the usual term in Spain to a later death', () => {
    expect(freeFromOf({ died: 1988, published: 1950 }).countries.ES).toBe(2059);
  });

  it('lists the countries of a year', () => {
    expect(countriesWhereFree(baroja, 2026)).toEqual(['AS', 'GU', 'MP', 'PR', 'UM', 'US', 'VI']);
    expect(countriesWhereFree(baroja, 2057)).toHaveLength(249);
  });
});
