/** The words for every enum value that users see. */
export default {
  role: {
    partner: 'Partner',
    friend: 'Friend',
    family: 'Family',
    coworker: 'Coworker',
    other: 'Other',
  },
  dimension: {
    respect: 'Respect',
    communication: 'Communication',
    treatment: 'Treatment',
    trust: 'Trust',
    support: 'Support',
    other: 'Other',
  },
  lifeArea: {
    household: 'Household',
    social: 'Social',
    intimacy: 'Intimacy',
    work: 'Work',
    family: 'Family',
    money: 'Money',
    other: 'General',
  },
  kind: { said: 'Said', did: 'Did', withheld: 'Withheld' },
  feeling: { 1: 'Hard', 2: 'Low', 3: 'Mixed', 4: 'Nice', 5: 'Good' },
  axis: {
    dimension: 'What it touched',
    lifeArea: 'Where it came up',
    kind: 'Said, did or withheld',
  },
  meaning: {
    dimension: {
      respect: 'Your dignity, opinions, time and boundaries',
      communication: 'Whether and how you two talk',
      treatment: 'Everyday warmth or harshness',
      trust: 'Honesty and loyalty',
      support: 'Being there, and sharing the load',
      other: 'A feeling, a note, or none of these',
    },
    lifeArea: {
      household: 'Chores, cooking, home and pets',
      social: 'Plans, going out, trips and friends',
      intimacy: 'Closeness, touch and commitment',
      work: 'Jobs and studies, yours or theirs',
      family: 'Parents, siblings, in-laws and children',
      money: 'Spending, bills and who pays',
      other: 'Health, or no area in particular',
    },
    kind: {
      said: 'They spoke or wrote something',
      did: 'They did something',
      withheld: 'They left out something you expected',
    },
  },
};
