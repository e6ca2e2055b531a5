import escapeHtml from 'escape-html';
import type { Request } from 'express';
import { HASHTAG, type Entry } from './Board';

const SHOWN_OF_URL = 30;
const ENTITY = new RegExp(
  `(https?://\\S+|${HASHTAG.source}|(?<!\\S)@\\w+(?:@[\\w.-]+\\w)?)`,
  'u',
);

/** An error that the stand-in answers with, in Mastodon's form. */
export class Rejection extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function siteOf(request: Request): string {
  return `http://${request.get('host')}`;
}

export function handleOf(accountId: string): string {
  return Buffer.from(accountId, 'hex').toString();
}

export function wireAccount(handle: string): object {
  const [username] = handle.split('@');
  return {
    id: Buffer.from(handle).toString('hex'),
    username,
    acct: handle,
    display_name: username.replace(/^sample_/, 'Sample '),
    avatar: '',
  };
}

function entityHtml(entity: string, site: string): string {
  const [name] = entity.slice(1).split('@');
  if (entity.startsWith('#')) {
    return `<a href="${site}/tags/${name}" class="mention hashtag" rel="tag">#<span>${name}</span></a>`;
  }
  if (entity.startsWith('@')) {
    return `<span class="h-card"><a href="${site}/web/profile" class="u-url mention">@<span>${name}</span></a></span>`;
  }
  const start = entity.indexOf('//') + 2;
  const [scheme, shown, rest] = [
    entity.slice(0, start),
    entity.slice(start, start + SHOWN_OF_URL),
    entity.slice(start + SHOWN_OF_URL),
  ].map(escapeHtml);
  return `<a href="${escapeHtml(entity)}"><span class="invisible">${scheme}</span><span class="${rest && 'ellipsis'}">${shown}</span><span class="invisible">${rest}</span></a>`;
}

function contentHtml(text: string, site: string): string {
  return text
    .split(ENTITY)
    .map((part, index) =>
      index % 2 ? entityHtml(part, site) : escapeHtml(part),
    )
    .join('')
    .split(/\n{2,}/)
    .map(paragraph => `<p>${paragraph.replaceAll('\n', '<br />')}</p>`)
    .join('');
}

export function wireStatus(
  entry: Entry,
  replies: number,
  site: string,
): object {
  const picture = {
    type: 'image',
    url: `${site}/web/chart.svg`,
    preview_url: `${site}/web/chart.svg`,
    description: 'A made-up price line with retracement levels',
  };
  return {
    id: entry.id,
    created_at: new Date(entry.createdAt).toISOString(),
    in_reply_to_id: entry.parentId ?? null,
    visibility: entry.visibility ?? 'public',
    sensitive: entry.picture === 'sensitive',
    spoiler_text: entry.warning ?? '',
    content: contentHtml(entry.text, site),
    replies_count: replies,
    reblog: null,
    account: wireAccount(entry.handle),
    media_attachments: entry.picture ? [picture] : [],
  };
}
