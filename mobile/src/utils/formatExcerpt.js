const MAX_EXCERPT_LENGTH = 70;

/** Returns `text` on one line, truncated with an ellipsis after 70 code points. */
export default function formatExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
