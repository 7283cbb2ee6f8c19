import { collapseDigraphs } from './folding';
import type { WordForm } from './wordForm';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** At most one insertion, deletion, substitution or transposition apart. */
export function isOneEditAway(typed: string, target: string): boolean {
  if (Math.abs(typed.length - target.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < typed.length && typed[index] === target[index]) {
    index++;
  }
  const typedTail = typed.slice(index + 1);
  const targetTail = target.slice(index + 1);
  return (
    typedTail === targetTail ||
    typedTail === target.slice(index) ||
    targetTail === typed.slice(index) ||
    (typed[index] === targetTail[0] &&
      target[index] === typedTail[0] &&
      typedTail.slice(1) === targetTail.slice(1))
  );
}

function listSingleEdits(text: string, maxIndex: number): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= Math.min(text.length, maxIndex); index++) {
    const head = text.slice(0, index);
    const letter = text.charAt(index);
    const tail = text.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + letter + tail.slice(1));
    for (const other of ALPHABET) {
      edits.push(head + other + tail, head + other + letter + tail);
    }
  }
  return edits;
}

/** The first `length` letters of every term that is one edit from `form`. */
export function listCorrectedPrefixes(
  form: WordForm,
  length: number,
): string[] {
  const prefixes = new Set<string>();
  for (const text of new Set([form.term, form.spelling])) {
    // One call for several hundred edits is faster than one for each.
    const terms = collapseDigraphs(listSingleEdits(text, length).join(' '));
    terms.split(' ').forEach(term => prefixes.add(term.slice(0, length)));
  }
  return [...prefixes];
}
