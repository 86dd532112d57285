export interface Email {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
}

export interface Mail {
  /** The composer does not report reliably whether the user sent the email. */
  openComposer: (email: Email) => Promise<'opened' | 'unavailable'>;
}
