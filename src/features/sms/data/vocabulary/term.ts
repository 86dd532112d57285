import type {
  Channel,
  ChargeType,
  Direction,
  TransactionKind,
} from '../../../../model/records/transaction';

type Preposition = 'at' | 'to' | 'from' | 'by' | 'for' | 'towards' | 'on' | 'in' | 'via';

type GrammarTag = Preposition | 'of' | 'and' | 'your' | 'auxiliary' | 'filler' | 'not' | 'prose';

/** A `verb` always describes money. A `generalVerb` may describe a statement or a request. */
type MovementTag = 'verb' | 'generalVerb' | 'noun' | 'success' | 'initiated';

/** Wording that tells a notice or an offer from a transaction. */
type CueTag =
  | 'future'
  | 'failure'
  | 'pending'
  | 'request'
  | 'hold'
  | 'setup'
  | 'conversion'
  | 'summary'
  | 'offer'
  | 'code'
  | 'due'
  | 'statement'
  | 'bill'
  | 'mandate'
  | 'points'
  | 'expiry';

type LabelTag =
  | 'account'
  | 'issuer'
  | 'numberLabel'
  | 'amountLabel'
  | 'figureLabel'
  | 'referenceLabel'
  | 'otherIdLabel'
  | 'consumerLabel'
  | 'partyLabel'
  | 'beneficiary'
  | 'remitter'
  | 'narrationLabel'
  | 'narrationCode'
  | 'channel'
  | 'topic';

type AdviceTag = 'advice' | 'contact';

export type TermTag = GrammarTag | MovementTag | CueTag | LabelTag | AdviceTag | 'date';

/** `external` is an account that the app does not track: a loan, a deposit or a toll tag. */
export type Instrument = 'account' | 'creditCard' | 'debitCard' | 'card' | 'wallet' | 'external';

/** `total` and `minimum` are dues only in a statement. */
export type FigureRole =
  | 'amount'
  | 'balance'
  | 'availableBalance'
  | 'limit'
  | 'availableLimit'
  | 'totalDue'
  | 'minimumDue'
  | 'total'
  | 'minimum'
  | 'outstanding'
  | 'other';

/** What a word or phrase means. */
export interface Meaning {
  direction?: Direction;
  kind?: TransactionKind;
  chargeType?: ChargeType;
  channel?: Channel;
  instrument?: Instrument;
  role?: FigureRole;
  issuerId?: string;
  /** Advice on disputes follows a real payment. Terms and conditions usually follow an offer. */
  purpose?: 'dispute' | 'terms';
}

export interface Term extends Meaning {
  tag: TermTag;
  /**
   * In lower case. A space separates words, `|` separates the choices for one word, and a final
   * `?` makes that word optional: "avl|available credit? limit". Hyphens, slashes, colons and
   * ampersands in a message count as spaces. The longest phrase wins.
   */
  phrases: readonly string[];
}
