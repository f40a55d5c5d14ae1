/** Lists the strings at one deletion, transposition, substitution or insertion from `key`. */
export function listEdits(key: string, alphabet: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const character = key.charAt(index);
    const tail = key.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + character + tail.slice(1));
    for (const letter of alphabet) {
      edits.push(head + letter + tail, head + letter + character + tail);
    }
  }
  return edits.filter((edit) => edit !== key);
}
