type Market = { locale: string; currency: string; month: number; year: number };

const DOLLARS: Market = { locale: 'en-US', currency: 'USD', month: 5.99, year: 39.99 };

export const MARKETS = new Map<string, Market>([
  ['US', DOLLARS],
  ['GB', { locale: 'en-GB', currency: 'GBP', month: 4.99, year: 34.99 }],
  ['ES', { locale: 'es-ES', currency: 'EUR', month: 5.99, year: 39.99 }],
  ['DE', { locale: 'de-DE', currency: 'EUR', month: 5.99, year: 39.99 }],
  ['MX', { locale: 'es-MX', currency: 'MXN', month: 89, year: 599 }],
  ['CO', { locale: 'es-CO', currency: 'COP', month: 17_900, year: 119_900 }],
  ['JP', { locale: 'ja-JP', currency: 'JPY', month: 800, year: 5400 }],
]);

export const PLAN_DAYS = { month: 30, year: 365 };
export type Period = keyof typeof PLAN_DAYS;

export function plansIn(region: string | null, trialDays: number | null) {
  const market = MARKETS.get(region ?? '') ?? DOLLARS;
  const money = new Intl.NumberFormat(market.locale, {
    style: 'currency',
    currency: market.currency,
  });
  return (['month', 'year'] as const).map((period) => {
    const amount = market[period];
    return { id: period, period, amount, price: money.format(amount), trialDays };
  });
}
