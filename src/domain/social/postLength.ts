import { countGraphemes } from 'unicode-segmenter/grapheme';

const WEB_LINK =
  /(?<![\w@$#])https?:\/\/(?:[\p{L}\d_-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?](?:[^\s<>()]*(?:\([^\s()]*\)|[\p{L}\d=_#/+&-]))*)?/giu;
const REMOTE_MENTION = /(?<![\w/=])(@\w+(?:[.-]+\w+)*)@[\w.-]*\w/g;

/** As Mastodon counts: by grapheme, each link at a fixed length, and a mention without its server. */
export function postLength(text: string, charactersPerUrl: number): number {
  return countGraphemes(
    text
      .replace(WEB_LINK, 'x'.repeat(charactersPerUrl))
      .replace(REMOTE_MENTION, '$1'),
  );
}
