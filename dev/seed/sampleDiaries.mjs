/** Invented diaries for the test login, end-to-end tests and screenshots. */

const toEntry = ([daysAgo, feeling, labels, text]) => {
  const [dimension, lifeArea, kind = null] = labels.split(' ');
  return { daysAgo, feeling, dimension, lifeArea, kind, text };
};

// prettier-ignore
export const partnerDiary = {
  name: 'Daniel',
  role: 'partner',
  entries: [
    [84, 5, 'treatment social did', 'Drove us to the coast for chips and gave me his jacket'],
    [76, 4, 'support work said', 'Talked me through the presentation until midnight'],
    [68, 4, 'trust money did', 'Paid me back for the flights without being asked'],
    [58, 5, 'treatment intimacy said', 'Told me he’s never felt this at home with anyone'],
    [55, 4, 'support household did', 'Fixed my bike and left it by the door with a note'],
    [51, 3, 'respect social did', 'Daniel was 40 minutes late to Mina’s birthday. To be fair, traffic'],
    [47, 5, 'treatment family did', 'Brought flowers for my mum and remembered her favourite'],
    [44, 2, 'communication other withheld', 'Nothing from him all weekend. He’s just not a phone person'],
    [40, 4, 'treatment social did', 'Surprised me with tickets to the thing I mentioned once'],
    [35, 4, 'communication intimacy said', 'Said sorry for going quiet and promised to text more'],
    [29, 2, 'trust social said', 'Said he was working late. Saw him in Tom’s story at the pub'],
    [26, 3, 'other other', 'Felt flat all day and couldn’t say why'],
    [22, 2, 'communication other withheld', 'No reply for two days. It’s fine, he’s busy'],
    [18, 1, 'respect work said', 'Laughed and said my job is basically emails'],
    [13, 5, 'treatment household did', 'Cooked for me and we danced in the kitchen'],
    [11, 2, 'communication family withheld', 'Didn’t tell me he’d made other plans for New Year'],
    [10, 1, 'support family withheld', 'Forgot Dad’s scan was today. I didn’t remind him'],
    [8, 3, 'respect money did', 'Booked the pricier hotel after I said I couldn’t afford it'],
    [6, 4, 'treatment intimacy did', 'Held my hand the whole walk home'],
    [5, 2, 'respect social said', 'Called my idea “cute” in front of his friends'],
    [3, 2, 'communication intimacy withheld', 'Asked where this is going. He changed the subject. It’s fine'],
    [2, 5, 'support household did', 'Brought soup round when I was ill and stayed to do the dishes'],
  ].map(toEntry),
};

// prettier-ignore
export const familyDiary = {
  name: 'Mum',
  role: 'family',
  entries: [
    [20, 2, 'respect intimacy said', 'Asked if I was really going to eat all that'],
    [11, 3, 'communication family said', 'Rang to talk about my sister again'],
    [6, 4, 'support work said', 'Remembered my review was today and texted good luck'],
    [3, 5, 'treatment other did', 'Posted me the scarf she’d been knitting since October'],
  ].map(toEntry),
};

// prettier-ignore
export const coworkerDiary = {
  name: 'Priya',
  role: 'coworker',
  entries: [
    [30, 4, 'support work did', 'Covered my stand-up when the train was cancelled'],
    [12, 2, 'respect work did', 'Presented my slides as her own'],
  ].map(toEntry),
};

export const sampleDiaries = [partnerDiary, familyDiary, coworkerDiary];

/** The partner diary's entries repeated to `entryCount`, spread evenly over `dayCount` days. */
export function buildLongDiary(entryCount, dayCount) {
  const { entries } = partnerDiary;
  return {
    ...partnerDiary,
    entries: Array.from({ length: entryCount }, (_, index) => ({
      ...entries[(index * 7) % entries.length],
      daysAgo: Math.floor(((entryCount - 1 - index) * dayCount) / entryCount),
    })),
  };
}
