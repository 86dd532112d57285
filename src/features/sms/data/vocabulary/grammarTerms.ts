import type { Term } from './term';

export const GRAMMAR_TERMS: readonly Term[] = [
  { tag: 'at', phrases: ['at'] },
  { tag: 'to', phrases: ['to|into|fvg|favouring|favoring', 'in favour|favor of'] },
  { tag: 'from', phrases: ['from|frm'] },
  { tag: 'by', phrases: ['by'] },
  { tag: 'for', phrases: ['for', 'on account|a/c of'] },
  { tag: 'towards', phrases: ['towards|toward|twds|against'] },
  { tag: 'on', phrases: ['on|dated|dt|dtd|date', 'on|value date|dt', 'as on|of|at'] },
  { tag: 'in', phrases: ['in'] },
  { tag: 'via', phrases: ['via|using|through|thru|with|vide|as|mode', 'as per'] },
  { tag: 'of', phrases: ['of|worth|amounting', 'amounting to'] },
  { tag: 'and', phrases: ['and|or|but'] },
  { tag: 'your', phrases: ['your|ur|yr'] },
  {
    tag: 'auxiliary',
    phrases: ["is|are|was|were|has|have|had|got|stands|you've|we've|it's", 'has|have|had been'],
  },
  {
    tag: 'filler',
    phrases: ['the|a|an|be|been|now|just|only|recent|ist|hrs|rs|inr', 'linked to|with?'],
  },
  {
    tag: 'not',
    phrases: [
      "not|cannot|can't|couldn't|didn't|wasn't|isn't|hasn't|haven't|won't",
      'not yet',
      'no amount|amt|money|funds has|have|was|were|is been?',
    ],
  },
  { tag: 'date', phrases: ["today|tomorrow|yesterday|yesterday's"] },
  {
    // Common words that are never part of a payee's name.
    tag: 'prose',
    phrases: [
      'dear|hi|hello|please|pls|plz|kindly|thanks|regards|team|we|it|this|that|which|after|since',
      'customer|cardholder|cardmember|alert|update|details|reason|status|time|without',
      'thank you',
      'you have|had|are|can',
      'due to',
      'no dues',
      'since the|your? last|previous statement|stmt',
      'applicable gst|tax|taxes',
      'eligible spend|spends|txns|transactions',
      'next|coming|subsequent month|billing? statement|stmt',
      'as per your? request',
      'as requested',
      'registered email|e|mail|address|bank',
      'incl|including|inclusive|excl|excluding|exclusive|plus of? gst|tax|taxes|charges',
      'charges|chrgs|fee|fees|gst|taxes as|if? applicable',
      'without|w/o|no using|entering? otp|pin otp|pin?',
    ],
  },
];

/** A full stop after one of these words ends no sentence. */
export const ABBREVIATIONS: ReadonlySet<string> = new Set(
  `a/c ac acc acct amt aval avail avbl avl avlb avlbl bal by chq clr cons cr curr dr dt excl incl
   inr int lmt max min no pl pls pymt ref rs stmt tot trxn txn`.split(/\s+/),
);

/** A full stop after one of these words ends no name. */
export const NAME_ABBREVIATIONS: ReadonlySet<string> = new Set(
  'co m/s md mr mrs ms pvt shri smt sri st'.split(' '),
);

/** Words that banks write with no space before or after a number. */
export const UNSPACED_WORDS: ReadonlySet<string> = new Set(
  `a/c ac acc account acct at avl avlbal bal by call card cr credited debited deposited dr ending for from
   has id if imps is no of on otp paid received ref refno rrn sent spent to upi utr via was
   withdrawn`.split(/\s+/),
);

export const MONTH_NAMES: ReadonlySet<string> = new Set(
  `jan january feb february mar march apr april may jun june jul july aug august sep sept september
   oct october nov november dec december`.split(/\s+/),
);
