const MIN_FUZZY_TOKEN_LENGTH = 5;

/** True if token equals expectedToken or, for a longer expectedToken, differs by one misread, missing or extra letter. */
export function isSimilarToken(token: string, expectedToken: string): boolean {
  if (token === expectedToken) return true;
  if (expectedToken.length < MIN_FUZZY_TOKEN_LENGTH || Math.abs(token.length - expectedToken.length) > 1)
    return false;
  let index = 0;
  while (token[index] === expectedToken[index]) index++;
  const suffixLength = Math.max(token.length, expectedToken.length) - index - 1;
  return (
    token.slice(token.length - suffixLength) === expectedToken.slice(expectedToken.length - suffixLength)
  );
}
