/** Lays `figures`, which the test may change, over the market's quotes. */
export const overrideQuotes = (page, figures) =>
  page.route('**/market/quotes?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.quotes?.forEach(quote => Object.assign(quote, figures[quote.symbol]));
    await route.fulfill({ response, json });
  });

export const stopOverriding = ({ page }) =>
  page.unrouteAll({ behavior: 'ignoreErrors' });
