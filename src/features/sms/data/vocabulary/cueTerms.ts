import type { Term } from './term';

export const CUE_TERMS: readonly Term[] = [
  {
    tag: 'future',
    phrases: [
      "will|would|shall|scheduled|upcoming|you'll|we'll|it'll",
      'to|can|may|should|must now|also? be',
      'due for debit|presentation|presentment',
      'maintain|ensure|keep sufficient|adequate',
    ],
  },
  {
    tag: 'failure',
    phrases: [
      'declined|failed|failure|unsuccessful|rejected|denied|bounced|dishonoured|dishonored',
      'returned|cancelled|canceled|aborted|insufficient|unable|incorrect|exceeds|invalid|voided',
      'decline|fail|unsuccessfull|insuff',
      'not enabled|allowed|permitted',
      'timed out',
      'wrong pin|cvv|otp|password|expiry',
      "not|didn't|couldn't go through",
    ],
  },
  {
    tag: 'pending',
    phrases: [
      'pending|awaiting|awaited|attempt|attempted|lodged|presented|suspicious|unusual',
      'for|under|in processing|process|progress|clearing|collection|approval',
      'being processed',
      'did you',
      'reply|retry|regarding',
      'try again',
      'was this|it you',
      'valid for',
      'to|please|pls|kindly confirm|verify',
    ],
  },
  {
    tag: 'request',
    phrases: [
      'request|requested|requesting|requests|approve|approving|authorize|authorise',
      'complaint|application',
      'positive pay',
      'payment link',
      'stop payment',
    ],
  },
  {
    tag: 'hold',
    phrases: [
      'blocked|unblocked|hold|held|lien|asba|earmarked|released|preauth',
      'pre? authorization|authorisation',
      'pre auth|authorized|authorised',
    ],
  },
  {
    tag: 'setup',
    phrases: [
      'created|registered|registration|activated|active|enabled|disabled|modified|changed|set|setup',
      'revoked|paused|resumed|deactivated|deleted|stopped|updated|creation|accepted',
      'increased|enhanced|reduced|decreased|opened|renewed|sanctioned|dispatched',
      'is|was|successfully issued',
      'has been issued',
      'issued successfully',
    ],
  },
  { tag: 'conversion', phrases: ['converted|conversion|eligible|qualifies', 'emi booked|booking'] },
  {
    tag: 'summary',
    phrases: [
      'so far',
      'till date|now',
      'this|last month|week|quarter|year',
      'total spend|spends|spent',
      'last|previous payment|txn|transaction',
    ],
  },
  {
    tag: 'offer',
    phrases: [
      'get|avail|enjoy|earn|win|won|save|grab|apply|unlock|claim|shop|spend|use|make|convert|split',
      'unlocked|saved|saying|offer|offers|discount|off|flat|hurry|upgrade|invest|redeem|refer|chance|preapproved',
      'lakh|lakhs|lac|lacs|crore|effective|wef|revised|applicable|attract|attracts',
      'pre approved|qualified',
      'valid till|until|upto',
      'is? charged per',
      'are charged',
      'w e f',
    ],
  },
  {
    tag: 'code',
    phrases: [
      'otp|o.t.p|pin|mpin|tpin|ipin|code|password|passcode|otac|eotp|smsotp|safekey',
      'dynamic cvv',
      'one time password|passcode|pin|code|key|pwd',
      'secret number|key',
      'verification|security|secure|secret|authentication|activation|login|access code',
    ],
  },
  {
    tag: 'due',
    phrases: [
      'due|dues|overdue|payable|unpaid',
      'payment? due date|dt',
      'pay by|before',
      'last date',
      'non payment',
    ],
  },
  { tag: 'statement', phrases: ['e? statement|stmt', 'estatement|estmt'] },
  { tag: 'bill', phrases: ['e? bill', 'invoice'] },
  {
    tag: 'mandate',
    phrases: [
      'e? mandate|nach',
      'emandate|enach|autopay|autodebit|si|smartpay',
      'auto pay|debit|payment',
      'standing instruction|instructions',
      'recurring payment|charge',
    ],
  },
  {
    tag: 'points',
    phrases: ['reward|rewards|bonus|cashback|edge? points|pts', 'neucoins|cashpoints|rps'],
  },
  { tag: 'expiry', phrases: ['expire|expires|expiring|expired|expiry|lapse|lapsing'] },

  {
    // Each opens a warning or an instruction, which says nothing about what happened.
    tag: 'advice',
    phrases: [
      'if|incase|ignore|never|beware|helpline|tollfree|fwd|fraud',
      'in case',
      'do not share|disclose',
      "don't|dont share|disclose",
      'to raise|know|view|check|manage|cancel|avoid|stop|deactivate|convert',
      'for any? help|assistance|query|queries|details|more|support',
      'know more',
      'subject to',
      'opted for',
    ],
  },
  { tag: 'advice', purpose: 'terms', phrases: ['t c|cs|ca', 'tnc|tncs'] },
  {
    tag: 'advice',
    purpose: 'dispute',
    phrases: [
      'to|for? dispute|disputes',
      'report fraud',
      "if? not|wasn't you|u|yours",
      'if|txn|trxn|transaction? not done|made|initiated|authorised|authorized|performed by',
      'not your txn|trxn|transaction|spend',
      'sms block|blk|blockupi|blockcard|blockall',
      'to block|report',
    ],
  },
  {
    tag: 'advice',
    purpose: 'dispute',
    instrument: 'creditCard',
    phrases: ['sms? block cc', 'sms? blkcc|ccblock|blockcc|cblock'],
  },
  {
    tag: 'advice',
    purpose: 'dispute',
    instrument: 'debitCard',
    phrases: ['sms? block dc', 'sms? blkdc|dcblock|blockdc|dblock'],
  },
  // These open an instruction too, but also occur in names: Fast Call Taxi.
  {
    tag: 'contact',
    phrases: [
      'call|sms|dial|click|tap|visit|contact|report|download|whatsapp|block',
      'go|write|login to',
    ],
  },
];
