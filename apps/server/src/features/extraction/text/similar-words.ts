const MIN_FUZZY_WORD_LENGTH = 5;

/** True if word equals expectedWord or, for a longer expectedWord, differs by one misread, missing or extra letter. */
export function isSimilarWord(word: string, expectedWord: string): boolean {
  if (word === expectedWord) return true;
  if (expectedWord.length < MIN_FUZZY_WORD_LENGTH || Math.abs(word.length - expectedWord.length) > 1)
    return false;
  let index = 0;
  while (word[index] === expectedWord[index]) index++;
  const suffixLength = Math.max(word.length, expectedWord.length) - index - 1;
  return word.slice(word.length - suffixLength) === expectedWord.slice(expectedWord.length - suffixLength);
}
