import type { Post, PostPage } from './responses';

/** Takes a new or removed post into the pages that have been read. Taking it twice changes nothing. */
export function withPost(pages: readonly PostPage[], post: Post): PostPage[] {
  // A removed post is kept, marked, so that a late answer to its sending cannot bring it back.
  if (pages.some(({ posts }) => posts.some(({ id }) => id === post.id))) {
    return pages.map((page) => ({
      ...page,
      posts: page.posts.map((known) => (known.id === post.id && post.removed ? post : known)),
    }));
  }
  const [first = { posts: [], next: null }, ...older] = pages;
  const posts = [post, ...first.posts].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
  return [{ ...first, posts }, ...older];
}

export const shownPosts = (pages: readonly PostPage[]): Post[] =>
  pages.flatMap(({ posts }) => posts).filter(({ removed }) => !removed);
