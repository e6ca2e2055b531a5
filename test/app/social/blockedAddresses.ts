const EXAMPLES = {
  javascript: 'void(0)',
  file: '///sample.txt',
  data: 'text/html,https://example.com',
  intent: '//sample#Intent;scheme=https;end',
  tel: '0123',
  goldrung: '//chart/MSFT',
};

const mixCase = word =>
  word.replace(/(.)(.?)/g, (_, a, b) => a.toUpperCase() + b);

export const BLOCKED_ADDRESSES = Object.entries(EXAMPLES).flatMap(
  ([scheme, rest]) =>
    [scheme, mixCase(scheme), `  ${scheme}`, ` \t${mixCase(scheme)}`].map(
      spelling => `${spelling}:${rest}`,
    ),
);
