const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** How many typos a word of this length may have and still be recognised. */
export function typosAllowed(word: string): number {
  return word.length < 4 || word.length > 30 ? 0 : word.length < 8 ? 1 : 2;
}

/** Every word that is one letter added, dropped, changed or swapped away. */
export function oneTypoFrom(word: string): string[] {
  const letters = [...word];
  const alphabet = new Set(LATIN_LETTERS + word);
  const variants = new Set<string>();
  for (let at = 0; at <= letters.length; at++) {
    const head = letters.slice(0, at).join('');
    const [first = '', second = '', ...rest] = letters.slice(at);
    const tail = rest.join('');
    variants.add(head + second + tail).add(head + second + first + tail);
    for (const letter of alphabet) {
      variants.add(head + letter + second + tail).add(head + letter + first + second + tail);
    }
  }
  return [...variants];
}

/** The fewest typos that turn `typed` into `word` or a beginning of it. A swap counts as one. */
export function typosTo(typed: string, word: string): number {
  let beforeLast: number[] = [];
  let last = Array.from({ length: word.length + 1 }, (_, column) => column);
  for (let row = 1; row <= typed.length; row++) {
    const current = [row];
    for (let column = 1; column <= word.length; column++) {
      const isSwap = typed[row - 1] === word[column - 2] && typed[row - 2] === word[column - 1];
      current[column] = Math.min(
        last[column]! + 1,
        current[column - 1]! + 1,
        last[column - 1]! + Number(typed[row - 1] !== word[column - 1]),
        isSwap ? beforeLast[column - 2]! + 1 : Infinity,
      );
    }
    [beforeLast, last] = [last, current];
  }
  return Math.min(...last);
}
