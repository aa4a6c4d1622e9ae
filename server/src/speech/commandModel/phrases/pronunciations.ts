/** Words of the phrase lists that the CMU dictionary lacks, in its ARPAbet phones. */
export const EXTRA_PRONUNCIATIONS: Record<string, string> = {
  descale: 'D IY S K EY L',
  meds: 'M EH D Z',
  mins: 'M IH N Z',
  netflix: 'N EH T F L IH K S',
  preheat: 'P R IY HH IY T',
  ramen: 'R AA M AH N',
  sourdough: 'S AW ER D OW',
};
