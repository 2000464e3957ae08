/** A line such as `[1]: https://…`. A footnote, `[^1]: …`, does not match. */
const LINK_DEFINITION = /^ {0,3}\[[^\]^\n]+\]:/m;

/** Markdown resolves the links that refer to a definition only once it has the whole text. */
export function hasLinkDefinition(text: string): boolean {
  return LINK_DEFINITION.test(text);
}
