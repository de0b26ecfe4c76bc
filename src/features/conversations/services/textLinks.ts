export interface TextSegment {
  text: string;
  isLink: boolean;
}

// The last character class leaves sentence punctuation out of the link.
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'”])/i;

/** Splits `text` around its http and https URLs. Other schemes stay plain text. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(LINK_PATTERN)
    .map((segment, index) => ({text: segment, isLink: index % 2 === 1}))
    .filter(segment => segment.text !== '');
}
