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

test.each([
  'On 8 January:',
  'On 8 January 2024 you wrote:',
  'And on 8 January:',
  'Then on 8 January:',
  'This one is from 8 January:',
])('"%s" only dates the card, and is left out', (leadIn) => {
  const segments = [toText(`Four entries. ${leadIn}\n`), toQuote('“Fine”', 'card')];

  expect(describeLayout(segments)[0]).toEqual(['paragraph', 'Four entries.']);
});

test.each([
  ['On 8 January:', true],
  ['It runs from 2 January to 8 January. Then, the next day:', true],
  ['The nearest I can find is from 8 January:', false],
  ['On 8 January, 40 days ago, you wrote:', false],
])('after "%s", showsDate is %s', (leadIn, showsDate) => {
  const blocks = layOutReply([toText(`${leadIn}\n`), toQuote('“Fine”', 'card')]);

  expect(blocks.at(-1).showsDate).toBe(showsDate);
});

test('a blanked inline quote keeps its position beside a quote that remains', () => {
  const segments = [toQuote('“Fine”', 'card'), toText('Why '), toQuote('', 'inline'), toText('?')];

  const [, block] = layOutReply(segments);

  expect(block.segments.map(({ type }) => type)).toEqual(['text', 'quote', 'text']);
});

test('a reply whose quoted entries are all deleted is one blank card', () => {
  const segments = [
    toText('You wrote:\n'),
    toQuote('', 'card'),
    toText('\nWhy '),
    toQuote('', 'inline'),
  ];

  expect(describeLayout(segments)).toEqual([['card', '']]);
});
