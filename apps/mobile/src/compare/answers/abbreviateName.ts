/** Returns the fewest leading words of `name` that no other name in `allNames` starts with. */
export function abbreviateName(name: string, allNames: string[]): string {
  const words = name.split(' ');
  const prefixes = words.map((_, index) => words.slice(0, index + 1).join(' '));
  const otherNames = allNames.filter((otherName) => otherName !== name);
  return prefixes.find((prefix) => !otherNames.some((other) => other.startsWith(prefix))) ?? name;
}
