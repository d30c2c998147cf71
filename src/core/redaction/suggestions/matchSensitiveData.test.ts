import { IBAN, SPACED_IBAN } from '../../../../test/redaction/createRecognitionFixture';
import { matchSensitiveData } from './matchSensitiveData';

describe('matchSensitiveData', () => {
  it.each([
    ['iban', IBAN],
    ['iban', SPACED_IBAN],
    ['iban', 'GB29 NWBK 6016 1331 9268 19'],
    ['iban', 'DE89 37O4 0044 0582 0130 00'],
    ['iban', 'AT61 4111 1111 1111 1111'],
    ['cardNumber', '4111 1111 1111 1111'],
    ['cardNumber', '5555-5555-5555-4444'],
    ['cardNumber', '3782 822463 10005'],
    ['emailAddress', 'jürgen.groß+bills@mail.example'],
  ])('finds exactly one %s in a sentence with "%s"', (kind, value) => {
    expect(matchSensitiveData(`Use ${value}. BIC 12`)).toEqual([
      { kind, start: 4, end: 4 + value.length },
    ]);
  });

  it.each([
    ['16 digits with a wrong checksum', '4111 1111 1111 1112'],
    ['a VAT number before capitals', 'DE123456789 AMTSGERICHT BERLIN'],
    ['a unit price', '2 @ 3.50'],
    ['a unit price without spaces', '2@3.50'],
  ])('finds nothing in %s', (_, text) => {
    expect(matchSensitiveData(text)).toEqual([]);
  });
});
