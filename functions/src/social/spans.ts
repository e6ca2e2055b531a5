import { Parser } from 'htmlparser2';
import type { Span } from '../../../contracts/social';

const PARAGRAPHS = /^(p|blockquote|pre|ul|ol|h[1-6])$/;
const NOT_TEXT = /^(script|style|template)$/;

export function webUrlOf(text: string | null | undefined): string | null {
  const url = text && URL.canParse(text) ? new URL(text) : null;
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

/** Reduces a post's HTML to text, hashtags and http(s) links. */
export function spansOf(html: string): Span[] {
  const spans: Span[] = [];
  const open: { hidden: boolean; cut: boolean }[] = [];
  let link: Span | null = null;
  let breaks = 0;

  function append(span: Span | null, text: string): void {
    const last = spans.at(-1);
    const target =
      span ?? (last?.kind === 'text' ? last : { kind: 'text', text: '' });
    if (target !== last) {
      spans.push(target);
    }
    target.text += text;
  }

  function write(text: string): void {
    const atLineStart = breaks > 0 || spans.length === 0;
    const words = atLineStart ? text.trimStart() : text;
    if (words === '' || open.at(-1)?.hidden) {
      return;
    }
    if (breaks > 0 && spans.length > 0) {
      append(link?.text ? link : null, '\n'.repeat(Math.min(breaks, 2)));
    }
    breaks = 0;
    append(link, words);
  }

  new Parser({
    onopentag(name, attributes) {
      const classes = attributes.class?.split(/\s+/) ?? [];
      open.push({
        hidden:
          open.at(-1)?.hidden ||
          NOT_TEXT.test(name) ||
          classes.includes('invisible'),
        cut: classes.includes('ellipsis'),
      });
      if (name === 'a') {
        const url = webUrlOf(attributes.href);
        link = url ? { kind: 'link', text: '', url } : null;
      } else if (name === 'br') {
        breaks += 1;
      } else if (name === 'li') {
        breaks ||= 1;
        write('• ');
      } else if (PARAGRAPHS.test(name)) {
        breaks = 2;
      }
    },
    ontext(text) {
      // A line end between two tags is only the markup's layout.
      write(text.trim() === '' ? text.replace(/\n/g, '') : text);
    },
    onclosetag(name) {
      if (open.pop()?.cut) {
        write('…');
      }
      if (name === 'a') {
        link = null;
      } else if (PARAGRAPHS.test(name)) {
        breaks = 2;
      }
    },
  }).end(html);

  // Servers mark a hashtag's link in different ways, but all spell it alike.
  return spans.map(span =>
    span.kind === 'link' && /^#[\p{L}\p{M}\p{N}_]+$/u.test(span.text)
      ? { kind: 'tag', text: span.text }
      : span,
  );
}
