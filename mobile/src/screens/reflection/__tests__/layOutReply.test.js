import layOutReply from '../layOutReply';

const toText = (text) => ({ type: 'text', text });
const toQuote = (text, display) => ({ type: 'quote', text, entryId: 'entry', display });

const describeLayout = (segments) =>
  layOutReply(segments).map((block) => [
    block.type,
    block.segments.map(({ text }) => text).join(''),
  ]);

test('a card divides the paragraphs, and the last sentence is the question', () => {
  const segments = [toText('You wrote:\n'), toQuote('“Fine”', 'card'), toText('\nTwice. Why?')];

  expect(describeLayout(segments)).toEqual([
    ['paragraph', 'You wrote:'],
    ['card', '“Fine”'],
    ['paragraph', 'Twice.'],
    ['question', 'Why?'],
  ]);
});

test('a full stop inside an inline quote does not start the question', () => {
  const segments = [
    toText('I see. After '),
    toQuote('“No. Fine”', 'inline'),
    toText(', what came?'),
  ];

  expect(describeLayout(segments).at(-1)).toEqual(['question', 'After “No. Fine”, what came?']);
});

test('a sentence that only dates the card is left out', () => {
  const segments = [toText('Four entries. On 8 January:\n'), toQuote('“Fine”', 'card')];

  expect(describeLayout(segments)[0]).toEqual(['paragraph', 'Four entries.']);
});

test('a blanked inline quote keeps its position', () => {
  const [block] = layOutReply([toText('Why '), toQuote('', 'inline'), toText('?')]);

  expect(block.segments.map(({ type }) => type)).toEqual(['text', 'quote', 'text']);
});
