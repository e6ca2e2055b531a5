import { tagOf } from '../../contracts/social';
import { SAMPLE_SYMBOLS } from '../market/sample/instruments';
import type { Entry } from './Board';

const POSTS_PER_TAG = 600;
const MINUTES_APART = 23;
const LONGEST_TICKER = 8;

// prettier-ignore
export const TRENDING = ['earnings', 'Fibonacci', 'RateCut', 'dividends', 'semiconductors', 'gold'];

// prettier-ignore
const HANDLES = ['sample_swing', 'sample_charts', 'sample_news', 'sample_value', 'sample_bear@elsewhere.example'];

type Sample = Pick<Entry, 'text' | 'warning' | 'picture'>;

function samplesAbout(subject: string, site: string): Sample[] {
  return [
    {
      text: `${subject} is back at its 0.618 line. Waiting for a close above it.`,
    },
    {
      text: `How I read a retracement, with ${subject} as the example: ${site}/web/retracements?from=sample-post`,
    },
    { text: `Sold ${subject} a day early. Again.`, warning: 'Talk of a loss' },
    {
      text: `${subject}, six months, swing low to swing high.`,
      picture: 'plain',
    },
    {
      text: `Plan for ${subject}:\nhalf at the 0.5 line\nthe rest at 0.618\nstop under the swing low`,
    },
    { text: `Does ${subject} lead $SPY, or only follow it?` },
    {
      text: `My ${subject} position. Look away if you are squeamish.`,
      picture: 'sensitive',
    },
  ];
}

function subjectOf(tag: string): string | undefined {
  const topic = TRENDING.find(name => name.toLowerCase() === tag);
  const ticker = tag.toUpperCase();
  const symbol = SAMPLE_SYMBOLS.find(known => tagOf(known) === ticker);
  if (topic) {
    return `#${topic}`;
  }
  return symbol || tag.length <= LONGEST_TICKER
    ? `$${symbol ?? ticker}`
    : undefined;
}

/** Made-up posts, newest first, for a trending topic or whatever could be a ticker. */
export function samplePosts(tag: string, site: string): Omit<Entry, 'id'>[] {
  const subject = subjectOf(tag);
  if (!subject) {
    return [];
  }
  const samples = samplesAbout(
    subject.startsWith('$') ? subject : '$QQQ',
    site,
  );
  return Array.from({ length: POSTS_PER_TAG }, (_, index) => {
    const sample = samples[index % samples.length];
    return {
      ...sample,
      text: `${sample.text}\n\nSample post ${index + 1}. #${tagOf(subject)}`,
      handle: HANDLES[index % HANDLES.length],
      createdAt: Date.now() - (index + 1) * MINUTES_APART * 60_000,
    };
  });
}

export function sampleReply(parent: Entry): Omit<Entry, 'id'> {
  return {
    handle: 'sample_replies',
    text: `@${parent.handle} Sample reply: the 0.5 line held last time.`,
    parentId: parent.id,
    createdAt: parent.createdAt + 60_000,
  };
}
