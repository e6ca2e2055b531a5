export function htmlPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  body { max-width: 36rem; margin: auto; padding: 0 16px 16px; background: #fff; color: #1b1b1b; font: 16px/1.5 system-ui, sans-serif }
  li { margin: 12px 0 }
  img { max-width: 100% }
  input, button { box-sizing: border-box; width: 100%; min-height: 44px; margin: 4px 0; font: inherit }
</style>
<h1>${title}</h1>
${body}`;
}
