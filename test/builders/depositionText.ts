const TESTIMONY = [
  'Q. Who signed the bill?',
  'A. Mr. Nuñez did.',
  'Q. What did he say?',
  'A. That the trailer',
];
const MORE_TESTIMONY = ['wasn’t cold.', 'Q. When?', 'A. On Friday.', 'Q. Thank you.'];

function printPage(page, texts) {
  return [`Page ${page}`.padStart(60), ...texts.map((text, index) => ` ${index + 1}   ${text}`)].join('\n');
}

/** A reporter's text file: a confidential excerpt of pages 45, 46 and 50. */
export function buildDepositionText(witnessName = 'DANA LEE') {
  const cover = `CONFIDENTIAL\nDEPOSITION OF ${witnessName}\nMarch 4, 2026`;
  const lastPage = ['Q. Your name again?', `A. ${witnessName}.`, 'Q. Nothing further.', '(Adjourned.)'];
  return [cover, printPage(45, TESTIMONY), printPage(46, MORE_TESTIMONY), printPage(50, lastPage)].join('\f');
}
