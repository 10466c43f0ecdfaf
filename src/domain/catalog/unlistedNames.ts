/** Everyday names that RxNorm's prescribable content lacks, written without spaces. */
const UNLISTED_NAME_KEYS = `
  multivitamin prenatal probiotic centrum flintstones oneaday culturelle birthcontrol waterpill bloodthinner
  artificialtears systane refresh mylanta icyhot nyquil`
  .trim()
  .split(/\s+/);

/** Returns true when `words` begin with such a name. It is spelled correctly, so any similar name is another drug. */
export function isUnlistedName(words: readonly string[]): boolean {
  const key = words.join('');
  return UNLISTED_NAME_KEYS.some((nameKey) => key.startsWith(nameKey));
}
