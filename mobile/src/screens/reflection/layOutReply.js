/** Arranges a reply's segments as paragraphs, quote cards and the closing question. */

/** Everything up to the start of the last sentence. */
const EARLIER_SENTENCES = /^[\s\S]*[.!]\s+(?=[A-Z‘]|$)/;

const DATE = String.raw`\d{1,2} [A-Z][a-z]+(?: \d{4})?`;
/** A sentence that only dates the next card, which shows its date itself. */
const DATE_LEAD_IN = new RegExp(
  String.raw`(^|[.!]\s)\s*(?:On|And on|Then on|This one is from) ${DATE}(?: you wrote)?:\s*$`,
);
/** A sentence that dates the next card and also says something else. */
const DATED_SENTENCE = new RegExp(String.raw`${DATE}[^.!]*:\s*$`);

const removeDateLeadIn = (segments) =>
  segments.map((segment, index) =>
    index === segments.length - 1 && segment.type === 'text'
      ? { ...segment, text: segment.text.replace(DATE_LEAD_IN, '$1') }
      : segment,
  );

function trimParagraph(segments) {
  return segments
    .map((segment, index) => {
      let { text } = segment;
      if (index === 0) text = text.trimStart();
      if (index === segments.length - 1) text = text.trimEnd();
      return { ...segment, text };
    })
    .filter(({ type, text }) => text || type !== 'text');
}

/** Returns `[statement, question]`. Punctuation inside a quote ends no sentence. */
function splitQuestion(segments) {
  for (let index = segments.length - 1; index >= 0; index -= 1) {
    const { type, text } = segments[index];
    const earlierText = type === 'text' && EARLIER_SENTENCES.exec(text)?.[0];
    if (earlierText) {
      return [
        [...segments.slice(0, index), { type, text: earlierText }],
        [{ type, text: text.slice(earlierText.length) }, ...segments.slice(index + 1)],
      ];
    }
  }
  return [[], segments];
}

/**
 * Returns blocks of `{type: 'paragraph' | 'question' | 'card', segments}`. A card also has
 * `showsDate`, which is false when the sentence before it gives the date.
 */
export default function layOutReply(segments) {
  // With every quoted entry deleted, the remaining sentences would describe nothing.
  const quotes = segments.filter(({ type }) => type !== 'text');
  if (quotes.length > 0 && quotes.every(({ type, text }) => type === 'quote' && !text)) {
    return [{ type: 'card', segments: [quotes[0]], showsDate: false }];
  }

  const blocks = [];
  let paragraph = [];
  const addText = (type, textSegments) =>
    blocks.push({ type, segments: trimParagraph(textSegments) });

  for (const segment of segments) {
    if (segment.display === 'card') {
      const leadIn = removeDateLeadIn(paragraph);
      const showsDate = !DATED_SENTENCE.test(leadIn.at(-1)?.text ?? '');
      addText('paragraph', leadIn);
      blocks.push({ type: 'card', segments: [segment], showsDate });
      paragraph = [];
    } else {
      paragraph.push(segment);
    }
  }
  const [statement, question] = splitQuestion(paragraph);
  addText('paragraph', statement);
  addText('question', question);
  return blocks.filter((block) => block.segments.length > 0);
}
