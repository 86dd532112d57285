/** Promotions, declines and personal texts. Several quote an amount, and none moves money. */
export const OTHER_MESSAGES = [
  { sender: '+919000010001', body: 'Reached office. Can you pick up milk on the way back?' },
  { sender: '+919000010001', body: 'Paid Rs 600 to the plumber in cash, the tap is fixed' },
  { sender: '+919000010002', body: 'Dinner came to Rs.3,200, so 800 each. No hurry!' },
  {
    sender: '+919000010003',
    body: 'Beta, call when you are free. Papa got his reports, all normal.',
  },
  {
    sender: '+919000010004',
    body: 'Your A/c is credited with Rs.25,000. Call this number now to claim it.',
  },
  {
    sender: 'VM-MYNTRA-P',
    body: 'The season sale is live! Flat Rs.400 off on orders above Rs.1999. Ends at midnight.',
  },
  { sender: 'AX-BLUDRT-S', body: 'Your shipment is out for delivery today. Amount to pay: Rs.0.' },
  {
    sender: 'VK-HDFCBK-P',
    body: 'Good news! A pre-approved Personal Loan of up to Rs.12,00,000 is waiting for you. Apply in NetBanking. T&C',
  },
  {
    sender: 'JD-SBICRD-P',
    body: 'Get 10% Instant Discount up to Rs.1,500 on electronics with your SBI Credit Card. Min. Trxn.: Rs.7,500. T&C',
  },
  {
    sender: 'AD-ICICIT-S',
    body: 'ICICI Bank never asks for your PIN, CVV or password. Do not share them with anyone.',
  },
  {
    sender: 'VK-AXISBK-S',
    body: 'Txn of INR 1499 on Axis Bank Card no. XX3378 was declined as the PIN entered is incorrect. Please try again.',
  },
];
