export function setOf(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}
