import { samplePosts, sampleReply } from './samplePosts';

export const HASHTAG = /(?<![^\s(])#[\p{L}\p{M}\p{N}_]+/gu;

export type Entry = {
  id: string;
  handle: string;
  text: string;
  createdAt: number;
  parentId?: string;
  visibility?: string;
  warning?: string;
  picture?: 'plain' | 'sensitive';
};

/** The stand-in's posts. A tag gets its samples when it is first read. */
export class Board {
  private readonly entries = new Map<string, Entry>();
  /** Posts by `#tag`, by `@handle`, and by the id of their parent. */
  private readonly shelves = new Map<string, Entry[]>();
  private readonly sampled = new Set<string>();

  add(post: Omit<Entry, 'id'>): Entry {
    // Like Mastodon's, these ids rise with time.
    const serial = String(this.entries.size).padStart(7, '0');
    const entry = { ...post, id: `${post.createdAt}${serial}` };
    const isPublic = (post.visibility ?? 'public') === 'public';
    const tags = (isPublic && post.text.toLowerCase().match(HASHTAG)) || [];
    const names = [...tags, `@${post.handle}`, post.parentId];
    this.entries.set(entry.id, entry);
    new Set(names).forEach(name => name && this.shelf(name).push(entry));
    return entry;
  }

  find(id: string | undefined): Entry | undefined {
    return this.entries.get(id ?? '');
  }

  tagged(tag: string, site: string): Entry[] {
    if (!this.sampled.has(tag)) {
      this.sampled.add(tag);
      samplePosts(tag, site)
        .map(post => this.add(post))
        .slice(0, 1)
        .forEach(newest => this.add(sampleReply(newest)));
    }
    return this.newestFirst(`#${tag}`);
  }

  writtenBy(handle: string): Entry[] {
    return this.newestFirst(`@${handle}`);
  }

  repliesTo({ id }: Entry): Entry[] {
    return this.shelves.get(id) ?? [];
  }

  ancestorsOf({ parentId }: Entry): Entry[] {
    const parent = this.find(parentId);
    return parent ? [...this.ancestorsOf(parent), parent] : [];
  }

  descendantsOf(entry: Entry): Entry[] {
    return this.repliesTo(entry).flatMap(reply => [
      reply,
      ...this.descendantsOf(reply),
    ]);
  }

  private newestFirst(name: string): Entry[] {
    return this.shelf(name).toSorted((a, b) => (a.id < b.id ? 1 : -1));
  }

  private shelf(name: string): Entry[] {
    const shelf = this.shelves.get(name) ?? [];
    this.shelves.set(name, shelf);
    return shelf;
  }
}
