/** The groups of terms that are edited together, in menu order. */
export const TERMS_SECTIONS = {
  billing: {
    title: 'Billing and limit',
    subtitle: 'Name, statement day, due date, grace, limit',
    icon: 'calendar-month-outline',
  },
  annualFee: { title: 'Annual fee', subtitle: 'Fee, waiver, anniversary', icon: 'tag-outline' },
  lounges: { title: 'Lounges', subtitle: 'Visits, and the spend they need', icon: 'sofa-outline' },
  charges: {
    title: 'Charges and complaints',
    subtitle: 'Markups, fuel waiver, grievance email',
    icon: 'percent-outline',
  },
};

export type TermsSection = keyof typeof TERMS_SECTIONS;
