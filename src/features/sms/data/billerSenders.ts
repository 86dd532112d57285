/** Utilities that send bills and receipts by SMS. `headers` are in upper case. */
export const BILLER_SENDERS: readonly { name: string; headers: readonly string[] }[] = [
  // Mobile and broadband
  { name: 'Airtel', headers: ['AIRBIL', 'AIRTEL', 'AIRINF'] },
  { name: 'Jio', headers: ['JIOPAY', 'JIOFBR', 'JIOINF', 'JIOSVC'] },
  { name: 'Vi', headers: ['VICARE'] },
  { name: 'BSNL', headers: ['BSNLIN', 'BSNLBB'] },
  { name: 'ACT Fibernet', headers: ['ACTGRP'] },
  { name: 'Hathway', headers: ['HATHWY'] },
  { name: 'Tata Play Fiber', headers: ['TPFIBR'] },

  // Electricity
  { name: 'Adani Electricity', headers: ['ADANIE'] },
  { name: 'BESCOM', headers: ['BESCOM'] },
  { name: 'BSES Rajdhani', headers: ['BSESRP'] },
  { name: 'BSES Yamuna', headers: ['BSESYP'] },
  { name: 'CESC', headers: ['CESCLT'] },
  { name: 'DHBVN', headers: ['DHBVNL'] },
  { name: 'GESCOM', headers: ['GESCOM'] },
  { name: 'HESCOM', headers: ['HESCOM'] },
  { name: 'KSEB', headers: ['KSEBLT'] },
  { name: 'MESCOM', headers: ['MESCOM'] },
  { name: 'MSEDCL', headers: ['MSEDCL'] },
  { name: 'TANGEDCO', headers: ['TANGED', 'TNEBLT'] },
  { name: 'Tata Power', headers: ['TPOWER'] },
  { name: 'Torrent Power', headers: ['TORPWR'] },
  { name: 'UHBVN', headers: ['UHBVNL'] },
  { name: 'UPPCL', headers: ['UPPCLT'] },

  // Gas and water
  { name: 'Gujarat Gas', headers: ['GUJGAS'] },
  { name: 'IGL', headers: ['IGLMKT', 'IGLLTD'] },
  { name: 'Mahanagar Gas', headers: ['MGLLTD'] },
  { name: 'HMWSSB', headers: ['HMWSSB'] },
];
