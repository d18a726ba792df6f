/** Returns `text` with no-break spaces, so that a line wraps before it and not inside it. */
export const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');
