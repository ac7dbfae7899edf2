/** How one tool reports a failure. Lines are matched without timestamp, colours, prefix and indent. */
export interface Rule {
  /** Text that every such line holds. Keep it within one word: tools put colour codes between words. */
  clue: string;
  line: RegExp;
  /** What the following line must look like, where `line` alone could be anyone's. */
  next?: RegExp;
  /** What the line before must not look like, with its indent. */
  notAfter?: RegExp;
  /** Where `line` only names what failed: the first line below it that says why. */
  below?: RegExp;
  /** The same for a tool that prints the reason first: the nearest such line above. */
  above?: RegExp;
  /** Matches at most this many lines apart follow from one another, so the first of them is the cause. */
  cascade?: number;
}
