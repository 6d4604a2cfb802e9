export const SAMPLE_DECKS = [
  {
    name: 'Ions',
    subject: 'Science',
    cards: [
      ['Sulfate', 'SO₄, charge 2−'],
      ['Nitrate', 'NO₃, charge 1−'],
      ['Ammonium', 'NH₄, charge 1+'],
      ['Carbonate', 'CO₃, charge 2−'],
      ['Hydroxide', 'OH, charge 1−'],
      ['Phosphate', 'PO₄, charge 3−'],
    ],
  },
  {
    name: 'Tone words I keep missing',
    subject: 'Reading',
    cards: [
      ['Wry', 'Dryly humorous'],
      ['Ambivalent', 'Having mixed feelings'],
      ['Wistful', 'Longing, with some sadness'],
      ['Indignant', 'Angry at something unfair'],
      ['Candid', 'Open and honest'],
      ['Reverent', 'Deeply respectful'],
    ],
  },
];
