/** Each is a path below /api/v1, with its provider and any other fixed parameters. */
export const DEFAULT_ROUTES = {
  search: '/yfinance/search?provider=yfinance',
  quote: '/yfinance/equity/price/quote?provider=yfinance',
  bars: '/yfinance/equity/price/historical?provider=yfinance',
  profile: '/yfinance/equity/profile?provider=yfinance',
};

export type RouteName = keyof typeof DEFAULT_ROUTES;

export type UpstreamSettings = {
  /** The OpenBB server's address. Empty when the operator has set none. */
  url: string;
  /** `user:password`, for a server behind HTTP Basic. */
  login?: string;
  routes?: Record<RouteName, string>;
};
