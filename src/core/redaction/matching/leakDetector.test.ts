import type { PropertyData } from '../../model/property';
import { createLeakDetector } from './leakDetector';

describe('createLeakDetector', () => {
  it.each<[string, PropertyData]>([
    ['Patient: Maria Weber', 'Letter to WEBER'],
    ['Test result HIV negative', ['health', 'hiv']],
    ['04.03.2025', '2025-03-04'],
    ['4O 221 9O7', 'Customer 40221907'],
    ['Total 12,- €', 12],
    ['Total 12', 12],
    ['田中', '請求書田中様'],
    ['Li', 'Letter to Li'],
  ])('with hidden text "%s" reports %j', (hiddenText, value) => {
    expect(createLeakDetector([hiddenText])(value)).toBe(true);
  });

  it.each<[string, PropertyData]>([
    ['Thanks for the parcel', 'Bill for the car'],
    ['Ann Weber', 'Annual report'],
    ['Li', 'Utility bill'],
    ['4 March 2025', 'Attachments/2025'],
    ['12,50 €', 13.5],
    ['- €', 'Invoice'],
    ['Weber', ''],
    ['true', true],
  ])('with hidden text "%s" accepts %j', (hiddenText, value) => {
    expect(createLeakDetector([hiddenText])(value)).toBe(false);
  });
});
